import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "@twonoons/common";
import { seededRandom } from "@twonoons/dev/sample/random.js";
import { doubleBookings } from "../support/invariants.js";
import { ALL_WEEK, request, rule } from "../support/stories.js";
import { worldForFile } from "./setup.js";

const world = await worldForFile();

const passedLimits = () => world.db.rows`
  select requester_id from meet_requests where status = 'pending'
  group by grouping sets ((requester_id), (requester_id, host_id))
  having count(*) > case when grouping(host_id) = 1 then 20 else 5 end`;

const mismatches = () => world.db.rows`
  select r.id from meet_requests r left join meetings m on m.request_id = r.id
  where (r.status = 'accepted') <> coalesce(m.status = 'scheduled', false)`;

test("1,200 racing operations double-book nobody, pass no limit and never fail", async () => {
  const random = seededRandom(2027);
  const people = await Promise.all([..."ABCDEF"].map((letter) => world.member(`Person ${letter}`)));
  for (const person of people) await person.saveRule(rule(ALL_WEEK, "00:00", "24:00"));
  const skill_id = world.skills.Spanish;
  const anyStart = (step) =>
    new Date(Date.parse("2027-06-04T00:00Z") + random.below(900 / step) * step * MINUTE);
  const anyRequest = async (person, role) =>
    random.pick((await person.requests()).items.filter((item) => item.role === role));
  const anyMeeting = async (person, isFit = Boolean) =>
    random.pick((await person.meetings({ when: "upcoming" })).items.filter(isFit));
  const ifAny = (item, act) => item && act(item);

  const operations = {
    request: (person, other) =>
      request(person, other, [...new Set([60, 60, 60].map((step) => +anyStart(step)))], {
        skill_id,
        any_one: random.below(2) === 0,
      }),
    propose: (person, other) =>
      request(person, other, [anyStart(30)], { skill_id, is_proposal: true }),
    accept: async (person) => ifAny(await anyRequest(person, "host"), person.acceptRequest),
    withdraw: async (person) => ifAny(await anyRequest(person, "guest"), person.cancelRequest),
    cancel: async (person) => ifAny(await anyMeeting(person), person.cancelMeeting),
    suggest: async (person) =>
      ifAny(await anyMeeting(person), ({ id }) =>
        person.suggestTime({ id, start_at: anyStart(30) }),
      ),
    move: async (person) =>
      ifAny(await anyMeeting(person, ({ suggestion }) => suggestion?.mine === false), (meeting) =>
        person.acceptTime({ id: meeting.id, start_at: meeting.suggestion.start_at }),
      ),
  };
  const mix = [...Object.keys(operations), "accept", "request"];
  const succeeded = new Set();

  async function act() {
    const [name, person] = [random.pick(mix), random.pick(people)];
    const other = random.pick(people.filter((each) => each !== person));
    try {
      if (await operations[name](person, other)) succeeded.add(name);
    } catch (error) {
      const isRuleAtWork = [409, 422].includes(error.status) && error.code !== "conflict";
      if (!isRuleAtWork) throw error;
    }
  }

  for (let round = 0; round < 75; round += 1) {
    await Promise.all(Array.from({ length: 16 }, act));
    assert.deepEqual(await doubleBookings(world.db), []);
    assert.deepEqual(await passedLimits(), []);
    assert.deepEqual(await mismatches(), []);
  }
  assert.deepEqual([...succeeded].sort(), Object.keys(operations).sort());
});
