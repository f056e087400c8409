// Steps that many tests take on the way to what they are about.
import { randomUUID } from "node:crypto";
import { DAY, HOUR, MINUTE, msOf } from "@twonoons/common";

export const ALL_WEEK = [0, 1, 2, 3, 4, 5, 6];

export const slotAt = (start, minutes = 60) => ({
  start_at: new Date(start).toISOString(),
  end_at: new Date(msOf(start) + minutes * MINUTE).toISOString(),
});

export const rule = (weekdays, start_time, end_time, slot_minutes = 60) => ({
  weekdays,
  start_time,
  end_time,
  slot_minutes,
});

export const namesIn = ({ items }) => items.map((item) => item.display_name);

export const slotStarts = async (viewer, host) =>
  (await viewer.freeSlots({ id: host.id })).items.map((slot) => slot.start_at.slice(0, 16));

/** Requests an hour at each start, about the host's first skill, and returns the requests. */
export async function request(guest, host, starts, more = {}) {
  const skill_id = more.skill_id ?? (await host.me()).skills.offers[0].id;
  const slots = starts.map((start) => slotAt(start));
  const sheet = { client_id: randomUUID(), host_id: host.id, skill_id, slots, ...more };
  return (await guest.sendRequests(sheet)).items;
}

export const propose = async (guest, host, start, more) =>
  (await request(guest, host, [start], { is_proposal: true, ...more }))[0];

export const book = async (guest, host, start, more) =>
  host.acceptRequest({ id: (await propose(guest, host, start, more)).id });

/** Enters a meeting's room, and returns the socket with its `seat` and the server's `welcome`. */
export async function join(person, meeting, { seat = randomUUID(), resume = false } = {}) {
  const socket = await person.connect();
  const welcome = await socket.ask("call:join", { meeting_id: meeting.id, seat, resume });
  return Object.assign(socket, { seat, welcome });
}

/** Books a meeting for tomorrow, lets `present` attend it, and moves the clock to its end. */
export async function holdMeeting(world, guest, host, { present = [guest, host], ...more } = {}) {
  const start = Math.ceil(world.clock.now() / HOUR) * HOUR + DAY;
  const meeting = await book(guest, host, start, more);
  world.clock.set(start);
  for (const person of present) {
    const socket = await join(person, meeting);
    await socket.ask("call:leave");
    socket.close();
  }
  world.clock.set(meeting.end_at);
  return meeting;
}

export async function say(sender, partner, body, more) {
  if (!sender.line?.connected) sender.line = await sender.connect();
  const draft = { client_id: randomUUID(), partner_id: partner.id, body, ...more };
  return sender.line.ask("message:send", draft);
}

export const newsOf = async (person, kind) =>
  (await person.notifications()).items.filter((news) => news.kind === kind);
