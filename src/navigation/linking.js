import { getStateFromPath } from "@react-navigation/native";
import { getServerUrl } from "../api/connection";

// The links that users share or receive in e-mails.
const DEFERRABLE_PATH = /^\/(people\/|meeting\/|call\/|messages\/|meets\b)/;

let deferredPath = null;

/** Returns and clears the member link that was opened before sign-in or during onboarding. */
export function takeDeferredPath() {
  const path = deferredPath;
  deferredPath = null;
  return path;
}

const toScreenConfig = (routes) =>
  Object.fromEntries(
    Object.entries(routes).map(([name, { path, children }]) => [
      name,
      children ? { screens: toScreenConfig(children) } : path,
    ]),
  );

/** Returns the NavigationContainer `linking` options for one stage's `routes`. */
export function createLinking(routes) {
  return {
    prefixes: ["twonoons://", getServerUrl()],
    config: { initialRouteName: Object.keys(routes)[0], screens: toScreenConfig(routes) },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const absolutePath = path.replace(/^\/?/, "/");
      if (!state && DEFERRABLE_PATH.test(absolutePath)) deferredPath = absolutePath;
      return state;
    },
  };
}
