import { coarsen, SECOND } from "@twonoons/common";
import * as Location from "expo-location";

const LOCATION_TIMEOUT = 10 * SECOND;

async function requestPosition() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Lowest });
  return coarsen(coords);
}

/** Returns the rounded position, or null if location is denied, disabled or times out. */
export function getCoarsePosition() {
  const timeout = new Promise((resolve) => setTimeout(resolve, LOCATION_TIMEOUT, null));
  return Promise.race([requestPosition().catch(() => null), timeout]);
}
