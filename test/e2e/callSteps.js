import { expect } from "@playwright/test";
import { pressButton } from "../support/locators.js";
import { book } from "../support/stories.js";

export const MEETING_START = "2027-06-03T10:00:00Z";

/** Returns the color of the next frame that the partner's video decodes, or "none". */
const readPartnerColor = (page) =>
  page.evaluate(async () => {
    const video = document.querySelector('video[aria-label^="Camera of"]');
    const hasNewFrame = await new Promise((resolve) => {
      video?.requestVideoFrameCallback(() => resolve(true));
      setTimeout(() => resolve(false), 1000);
    });
    if (!hasNewFrame) return "none";

    const context = new OffscreenCanvas(1, 1).getContext("2d");
    context.drawImage(video, 0, 0, 1, 1);
    const [red, , blue] = context.getImageData(0, 0, 1, 1).data;
    if (red > 200 && blue < 60) return "red";
    return blue > 200 && red < 60 ? "blue" : "none";
  });

export const expectPartnerColor = (page, color, options) =>
  expect.poll(() => readPartnerColor(page), options).toBe(color);

/** Books a meeting at MEETING_START between the host Hana and the guest Gus. */
export async function createMeeting(world, requestOptions) {
  const host = await world.member("Hana");
  const guest = await world.member("Gus", { offers: ["Guitar"], wants: ["Spanish"] });
  return { host, guest, meeting: await book(guest, host, MEETING_START, requestOptions) };
}

/** Connects a call between a host with a red camera and a guest with a blue one. */
export async function connectCall({ world, openApp }, requestOptions) {
  const { host, guest, meeting } = await createMeeting(world, requestOptions);
  world.clock.set(MEETING_START);
  const hostPage = await openApp(host, `/call/${meeting.id}`, { camera: "red" });
  const guestPage = await openApp(guest, `/call/${meeting.id}`, { camera: "blue" });
  await Promise.all([pressButton(hostPage, "Join now"), pressButton(guestPage, "Join now")]);
  await expectPartnerColor(hostPage, "blue");
  await expectPartnerColor(guestPage, "red");
  return { host, guest, meeting, hostPage, guestPage };
}
