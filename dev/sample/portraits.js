// Open Peeps by Pablo Stanley (CC0), through DiceBear.
import { openPeeps } from "@dicebear/collection";
import { createAvatar } from "@dicebear/core";
import sharp from "sharp";

const SKINS = ["ffdbb4", "edb98a", "d08b5b", "ae5d29", "8a5a3c"];
const FACES = ["smile", "cute", "calm"];
const SKIES = [
  ["#f7b267", "#e5625e"],
  ["#7fd6c2", "#3f7fbf"],
  ["#cdb4f0", "#7a5fd0"],
  ["#f3d76b", "#6bb48f"],
  ["#f9c6c9", "#d96a9b"],
  ["#a9d8f5", "#5d6fd8"],
];

/** A JPEG portrait. `look` is "<hair> <skin 0-4> [beard or glasses]"; `variant` picks the rest. */
export function drawPortrait(look, variant) {
  const [head, skin, extra = ""] = look.split(" ");
  const wearsGlasses = extra.startsWith("glasses");
  const figure = createAvatar(openPeeps, {
    seed: `${look}${variant}`,
    head: [head],
    skinColor: [SKINS[skin]],
    face: [FACES[variant % FACES.length]],
    maskProbability: 0,
    ...(wearsGlasses ? { accessories: [extra] } : extra && { facialHair: [extra] }),
    accessoriesProbability: wearsGlasses ? 100 : 0,
    facialHairProbability: extra && !wearsGlasses ? 100 : 0,
  }).toString();
  const [top, bottom] = SKIES[variant % SKIES.length];
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="900">
    <linearGradient id="sky" x2="0.6" y2="1">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
    </linearGradient>
    <rect width="800" height="900" fill="url(#sky)"/>
    ${figure.replace("<svg ", '<svg x="-30" y="90" width="810" height="810" ')}
  </svg>`;
  return sharp(Buffer.from(scene)).jpeg({ quality: 90 }).toBuffer();
}
