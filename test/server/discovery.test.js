import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "@twonoons/common";
import { namesIn, rule } from "../support/stories.js";
import { plainPhoto } from "../support/world.js";
import { worldForFile } from "./setup.js";

const world = await worldForFile();
const { Spanish, Guitar } = world.skills;
const viewer = await world.member("Viewer", { offers: ["Guitar"], wants: ["Spanish"] });
const both = await world.member("José Núñez", {
  offers: ["Spanish"],
  wants: ["Guitar"],
  country: "MX",
});
await world.member("山田太郎", { offers: ["Tea", "Spanish"], wants: ["Yoga"], languages: ["ja"] });
await world.member("Ольга", { offers: ["Chess"], wants: ["Guitar"] });
const rest = await world.member("100%_O'Neil", { offers: ["Guitar"], wants: ["Yoga"] });
await rest.saveRule(rule([4], "10:00", "11:00"));
const [JOSE, TARO, OLGA, NEIL] = ["José Núñez", "山田太郎", "Ольга", "100%_O'Neil"];

test("the feed goes by match before rank, and cards show the next free slot", async () => {
  const feed = await viewer.feed();
  assert.deepEqual(namesIn(feed), [JOSE, TARO, OLGA, NEIL]);
  assert.deepEqual(feed.items.map((card) => card.next_free_at).slice(2), [
    null,
    "2027-06-03T10:00:00.000Z",
  ]);
});

const FILTERS = [
  [{ skill_id: Guitar }, [JOSE, OLGA, NEIL]],
  [{ skill_id: Guitar, kind: "offers" }, [NEIL]],
  [{ skill_id: Guitar, kind: "wants" }, [JOSE, OLGA]],
  [{ skill_id: Spanish, level: "intermediate" }, [JOSE, TARO]],
  [{ skill_id: Spanish, level: "expert" }, [JOSE]],
  [{ kind: "offers" }, [JOSE, TARO]],
  [{ kind: "wants" }, [JOSE, OLGA]],
  [{ country: "mx" }, [JOSE]],
  [{ language: "ja" }, [TARO]],
  [{ can_swap: true }, [JOSE]],
  [{ takes_bookings: true }, [NEIL]],
  [{ country: "MX", language: "ja" }, []],
  [{ skill_id: viewer.id }, []],
];

test("each filter works alike in feed and search", async () => {
  for (const [filters, names] of FILTERS) {
    assert.deepEqual(namesIn(await viewer.feed(filters)), names, JSON.stringify(filters));
    assert.deepEqual(namesIn(await viewer.search(filters)), names, JSON.stringify(filters));
  }
});

test("search forgives case, accents and typos, in any script, and symbols are text", async () => {
  const expected = {
    jose: [JOSE],
    "  NUNEZ  josé ": [JOSE],
    nuenz: [JOSE],
    太郎: [TARO],
    оль: [OLGA],
    guitar: [NEIL, OLGA, JOSE],
    guitr: [NEIL, OLGA, JOSE],
    espanol: [TARO, JOSE],
    "jose spansh": [JOSE],
    "o'neil": [NEIL],
    "%": [NEIL],
    _: [NEIL],
    "j_s%": [],
    "' | \\ & !": [],
    "...": [],
  };
  for (const [q, names] of Object.entries(expected)) {
    assert.deepEqual(namesIn(await viewer.search({ q })), names, q);
  }
  assert.deepEqual(namesIn(await viewer.search({ q: "guitar", kind: "wants" })), [OLGA, JOSE]);
});

test("without a photo someone leaves the feed, but search still finds them", async () => {
  await both.deletePhoto((await both.me()).photos[0]);
  assert.deepEqual(namesIn(await viewer.feed()), [TARO, OLGA, NEIL]);
  assert.deepEqual(namesIn(await viewer.search({ q: "jose" })), [JOSE]);
  await both.uploadPhoto({}, await plainPhoto());
  assert.equal(namesIn(await viewer.feed())[0], JOSE);
});

test("favorites are listed with their next free slot, and can be removed", async () => {
  await Promise.all([viewer.addFavorite({ id: rest.id }), viewer.addFavorite({ id: rest.id })]);
  const [card, ...others] = (await viewer.favorites()).items;
  assert.deepEqual(
    [card.is_favorite, card.next_free_at, others],
    [true, "2027-06-03T10:00:00.000Z", []],
  );
  await viewer.removeFavorite({ id: rest.id });
  assert.deepEqual(namesIn(await viewer.favorites()), []);
});

test("paging neither repeats nor skips people whose rank changes meanwhile", async () => {
  const people = [];
  for (let count = 0; count < 24; count += 1) {
    const offers = [count % 2 ? "Spanish" : "Tea"];
    people.push(await world.member(`Kiwi ${count}`, { country: "NZ", offers }));
  }
  let page = await viewer.feed({ country: "NZ" });
  const seen = namesIn(page);
  await people[0].updateMe({ offers: [{ id: Spanish, level: "expert" }] });
  await people[0].saveRule(rule([1], "10:00", "11:00"));
  await people[23].updateMe({ offers: [] });
  while (page.next_cursor) {
    page = await viewer.feed({ country: "NZ", cursor: page.next_cursor });
    seen.push(...namesIn(page));
  }
  assert.deepEqual(seen.toSorted(), people.map(({ name }) => name).toSorted());
  assert.equal(namesIn(await viewer.feed({ country: "NZ" }))[0], "Kiwi 0");
});

test("someone who keeps coming ranks above someone who has stayed away", async () => {
  const keen = await world.member("Keen", { country: "IS" });
  await world.member("Away", { country: "IS" });
  assert.deepEqual(namesIn(await viewer.feed({ country: "IS" })), ["Away", "Keen"]);
  world.clock.advance(40 * DAY);
  await keen.me();
  await world.sweep();
  assert.deepEqual(namesIn(await viewer.feed({ country: "IS" })), ["Keen", "Away"]);
});
