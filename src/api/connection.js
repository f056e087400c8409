import NetInfo from "@react-native-community/netinfo";
import { api } from "@twonoons/common";
import { create } from "zustand";

export const useConnection = create(() => ({ hasNetwork: true, isServerReachable: true }));

let baseUrl;
let clockOffset = 0;

export function configureConnection(serverUrl) {
  baseUrl = serverUrl.replace(/\/$/, "");
  // NetInfo's default reachabilityUrl is a third-party host.
  NetInfo.configure({ reachabilityUrl: getServerUrl(api.health.path) });
  NetInfo.addEventListener(({ isConnected }) =>
    useConnection.setState({ hasNetwork: isConnected !== false }),
  );
}

export const getServerUrl = (path = "") => baseUrl + path;

export const isOnline = ({ hasNetwork, isServerReachable }) => hasNetwork && isServerReachable;

export const setServerReachable = (isServerReachable) =>
  useConnection.setState({ isServerReachable });

/** `serverTime` is the X-Server-Time header: milliseconds since the epoch, or null. */
export function updateClockOffset(serverTime) {
  if (serverTime) clockOffset = Number(serverTime) - Date.now();
}

/** Returns the current time by the server's clock, in milliseconds since the epoch. */
export const getServerTime = () => Date.now() + clockOffset;
