import { exportBundle } from "@twonoons/dev/server/expo.js";

export default async function buildWebApp() {
  await exportBundle(".", "web");
}
