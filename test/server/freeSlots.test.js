import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE, toTime } from "@twonoons/common";
import { freeSlots } from "@twonoons/server/availability/freeSlots.js";
import fc from "fast-check";
import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import cases from "./slotCases.json" with { type: "json" };

const span = (start, minutes = 60, more = {}) => ({
  start_at: new Date(start),
  end_at: new Date(new Date(start).getTime() + minutes * MINUTE),
  ...more,
});

for (const TZ of ["UTC", "America/New_York", "Australia/Lord_Howe"]) {
  test(`the worked cases hold in a process whose zone is ${TZ}`, () => {
    const script = fileURLToPath(new URL("answerSlotCases.js", import.meta.url));
    const answers = JSON.parse(execFileSync(process.execPath, [script], { env: { TZ } }));
    for (const [index, { name, expected }] of cases.entries()) {
      assert.deepEqual(answers[index], expected, name);
    }
  });
}

const mondays = {
  timeZone: "UTC",
  now: new Date("2027-06-02T12:00:00Z"),
  rules: [{ weekday: 1, start_time: "09:00", end_time: "13:00", slot_minutes: 60 }],
  exceptions: [{ date: "2027-06-14", kind: "blocked" }],
};
const hoursOf = (options) =>
  freeSlots({ ...mondays, ...options }).map((s) => s.start_at.getUTCHours());

test("a break surrounds meetings, but not pending requests", () => {
  const at = "2027-06-07T10:00Z";
  assert.deepEqual(hoursOf({ breakMinutes: 15, busy: [span(at)] }), [12]);
  const pending = span(at, 60, { is_pending: true });
  assert.deepEqual(hoursOf({ breakMinutes: 15, busy: [pending] }), [9, 11, 12]);
});

test("a day that has reached the limit of meetings offers nothing", () => {
  const busy = [span("2027-06-07T18:00Z"), span("2027-06-07T09:00Z", 60, { is_pending: true })];
  assert.deepEqual(hoursOf({ dailyLimit: 2, busy }), [10, 11, 12]);
  assert.deepEqual(hoursOf({ dailyLimit: 1, busy }), []);
});

const QUARTER = 15 * MINUTE;

/** Reads a zone's clock from Intl alone, as milliseconds of a clock that shows the same in UTC. */
function clockOf(timeZone) {
  const format = new Intl.DateTimeFormat("sv", {
    timeZone,
    dateStyle: "short",
    timeStyle: "short",
  });
  return (instant) => Date.parse(`${format.format(instant).replace(" ", "T")}Z`);
}

/** Days in 2027 on which a clock changes, or a summer day where it never does. */
function changesOf(read) {
  const days = Array.from({ length: 73 }, (_, index) => Date.UTC(2027, 0, 1 + index * 5));
  const changes = days.filter((day) => read(day + 5 * DAY) - read(day) !== 5 * DAY);
  return changes.length > 0 ? changes : [days[30]];
}

/** The rules again, the slow way: by watching the clock every quarter of an hour. */
function byWatchingTheClock({ rules, busy, now }, firstShown, today) {
  const slots = [];
  for (let day = today; day <= today + 14 * DAY; day += DAY) {
    for (const { weekday, from, to, slot_minutes } of rules) {
      if (new Date(day).getUTCDay() !== weekday) continue;
      for (let minute = from; minute + slot_minutes <= to; minute += slot_minutes) {
        const wall = day + minute * MINUTE;
        const quarters = Array.from({ length: slot_minutes / 15 }, (_, n) => wall + n * QUARTER);
        if (quarters.every((shown) => firstShown.has(shown))) {
          slots.push(span(firstShown.get(wall), slot_minutes));
        }
      }
    }
  }
  return slots
    .filter((slot) => slot.start_at - now >= 2 * HOUR)
    .filter((slot) => !busy.some((b) => b.start_at < slot.end_at && slot.start_at < b.end_at));
}

const anyRule = fc
  .tuple(fc.nat(12), fc.nat(76), fc.constantFrom(30, 45, 60))
  .map(([late, early, slot_minutes]) => {
    const [from, to] = [late * 15, (96 - early) * 15];
    return { from, to, start_time: toTime(from), end_time: toTime(to), slot_minutes };
  });

test("in every zone, around its clock changes, slots are what a clock on the wall gives", () => {
  for (const timeZone of [...Intl.supportedValuesOf("timeZone"), "Asia/Kolkata", "Europe/Kyiv"]) {
    const read = clockOf(timeZone);
    for (const near of changesOf(read)) {
      const firstShown = new Map();
      for (let at = near + 17 * DAY; at >= near - 3 * DAY; at -= QUARTER)
        firstShown.set(read(at), at);

      const anyCase = fc.record({
        now: fc.nat(DAY).map((earlier) => new Date(near - earlier)),
        rules: fc
          .array(anyRule, { minLength: 7, maxLength: 7 })
          .map((rules) => rules.map((each, weekday) => ({ ...each, weekday }))),
        busy: fc.array(fc.nat(15 * 96).map((quarter) => span(near + quarter * QUARTER, 45))),
      });
      const agrees = (input) => {
        const today = Math.floor(read(input.now) / DAY) * DAY;
        const expected = byWatchingTheClock(input, firstShown, today);
        assert.deepEqual(freeSlots({ ...input, timeZone, exceptions: [] }), expected, timeZone);
      };
      fc.assert(fc.property(anyCase, agrees), { seed: near / DAY + timeZone.length, numRuns: 3 });
    }
  }
});
