import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { DAY, HOUR } from "@twonoons/common";
import { slotAt } from "../support/stories.js";

const OPERATION_INTERVAL = 100;
const RETRY_TIMEOUT = 60_000;
// Few enough start times that users compete for them.
const START_TIME_COUNT = 40;

/**
 * Runs `operation` until a server answers it with a status below 500, like the app does. Returns
 * the result, or null if the server rejected it. A dead server's users move to `fallbackUrl`.
 */
async function retryUntilAnswered(user, fallbackUrl, operation) {
  const deadline = Date.now() + RETRY_TIMEOUT;
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (error.code === "ERR_ASSERTION" || Date.now() > deadline) throw error;
      if (error.status < 500) return null;
      if (error.status === undefined) user.url = fallbackUrl;
      await sleep(OPERATION_INTERVAL);
    }
  }
}

/** Starts booking, chat and review load. Returns what the servers `acknowledged` and `stopLoad`. */
export function startWorkload({ users, completedMeetings, skillId, fallbackUrl, random }) {
  const acknowledged = { messages: [], requests: [], meetings: [], reviews: [] };
  const firstStart = Math.ceil(Date.now() / HOUR) * HOUR + 3 * DAY;
  const retryAs = (user, operation) => retryUntilAnswered(user, fallbackUrl, operation);
  let isRunning = true;

  async function sendMessage(user, partner) {
    const draft = { client_id: randomUUID(), partner_id: partner.id, body: randomUUID() };
    const message = await retryAs(user, async () => {
      if (!user.socket?.connected) user.socket = await user.connect();
      return user.socket.ask("message:send", draft);
    });
    acknowledged.messages.push(message);
  }

  async function bookMeeting(guest, host) {
    const slot = slotAt(firstStart + (random.below(START_TIME_COUNT) * HOUR) / 2);
    const input = {
      client_id: randomUUID(),
      host_id: host.id,
      skill_id: skillId,
      slots: [slot],
      note: randomUUID(),
      is_proposal: true,
    };
    const response = await retryAs(guest, () => guest.sendRequests(input));
    if (!response) return;
    acknowledged.requests.push(input);
    const meeting = await retryAs(host, () => host.acceptRequest(response.items[0]));
    if (meeting) acknowledged.meetings.push(meeting);
  }

  async function writeReview(user) {
    const meetingId = completedMeetings.get(user).pop();
    if (!meetingId) return;
    const review = await retryAs(user, () =>
      user.writeReview({ id: meetingId, stars: 1 + random.below(5) }),
    );
    if (review) acknowledged.reviews.push(review);
  }

  const loops = users.map(async (user, index) => {
    // Users alternate between the two servers, so these partners start on the other one.
    const partners = users.filter((_, otherIndex) => otherIndex % 2 !== index % 2);
    while (isRunning) {
      const operation = random.pick([
        sendMessage,
        sendMessage,
        sendMessage,
        bookMeeting,
        writeReview,
      ]);
      await operation(user, random.pick(partners));
      await sleep(OPERATION_INTERVAL);
    }
  });

  async function stopLoad() {
    isRunning = false;
    await Promise.all(loops);
  }
  return { acknowledged, stopLoad };
}
