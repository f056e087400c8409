import { exportBundle } from "../server/expo.js";

for (const platform of ["web", "ios", "android"]) {
  await exportBundle(".", platform);
  console.log(`Built dist/${platform}`);
}
