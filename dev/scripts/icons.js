// Renders the app icons and the splash image from the two-suns logo.
import sharp from "sharp";
import { inProject } from "../server/environment.js";

const BRAND_COLORS = ["#f0b64f", "#5cc4b0", "#f5efe4"];
const MONOCHROME_COLORS = ["#fff", "#fff", "none"];

const IMAGES = {
  icon: { size: 1024, scale: 0.78, background: "#13141f" },
  "adaptive-icon": { size: 1024, scale: 0.54 },
  "monochrome-icon": { size: 1024, scale: 0.54, colors: MONOCHROME_COLORS },
  "notification-icon": { size: 96, scale: 1, colors: MONOCHROME_COLORS },
  splash: { size: 1024, scale: 1 },
  favicon: { size: 96, scale: 1.04 },
};

function createLogoSvg({ scale, background = "none", colors = BRAND_COLORS }) {
  const [leftColor, rightColor, overlapColor] = colors;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="1024" height="1024">
    <rect x="-50" y="-50" width="100" height="100" fill="${background}"/>
    <g transform="scale(${scale})">
      <path d="M0-24A30 30 0 1 0 0 24A30 30 0 0 1 0-24" fill="${leftColor}"/>
      <path d="M0-24A30 30 0 1 1 0 24A30 30 0 0 0 0-24" fill="${rightColor}"/>
      <path d="M0-24A30 30 0 0 1 0 24A30 30 0 0 1 0-24" fill="${overlapColor}"/>
    </g>
  </svg>`;
}

for (const [name, image] of Object.entries(IMAGES)) {
  await sharp(Buffer.from(createLogoSvg(image)))
    .resize(image.size)
    .toFile(inProject(`assets/${name}.png`));
}
