import assert from "node:assert/strict";
import { test } from "node:test";
import { api, clientEvents } from "@twonoons/common";
import fc from "fast-check";
import { callsAimedAt, furnish } from "./everyRoute.js";
import { worldForFile } from "./setup.js";

const world = await worldForFile();
const [ana, ben] = [await world.member("Ana"), await world.member("Ben")];
const { signOut, deleteAccount, ...calls } = callsAimedAt(await furnish(world, ben, ana));

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString("base64url");
const ODD_VALUES = [
  ...[null, true, -1, 4.5, 2 ** 31, 1e308, "", " ", "a\0b", "x".repeat(3000), [], [[null]], {}],
  ...["0000-01-01", "2027-02-30", "9999-12-31T23:59:59Z", "00000000-0000-0000-0000-000000000000"],
  ...[[1e30], [-1], ["0000-01-01T00:00:00Z", ana.id], [9, "9".repeat(18), "1"], {}].map(cursorOf),
  ...fc.sample(fc.jsonValue({ stringUnit: "grapheme" }), { seed: 8, numRuns: 8 }),
];

function* oddInputs(input) {
  for (const key of Object.keys(input))
    for (const value of ODD_VALUES) yield { ...input, [key]: value };
}

function assertAnswered(status, error, label) {
  assert.ok(status < 500, `${label}: ${status}`);
  if (status >= 400) assert.match(error.message, /^(?!errors\.).*\w/, label);
  if (error?.code === "invalid_input") assert.doesNotMatch(error.message, /invalid\.|\{\{/, label);
}

test("no odd value in any field makes a route fail", async () => {
  for (const [name, [valid]] of Object.entries(calls).filter(([route]) => route in api)) {
    for (const input of oddInputs(valid)) {
      const response = await ana.fetch(api[name], input);
      const text = await response.text();
      const error = response.status >= 400 ? JSON.parse(text).error : undefined;
      assertAnswered(response.status, error, `${name} ${JSON.stringify(input).slice(0, 300)}`);
    }
  }
});

test("no odd payload makes a socket event fail", async () => {
  const socket = await ana.connect();
  for (const event of Object.keys(clientEvents)) {
    socket.emit(event);
    socket.emit(event, {}, "no callback");
    for (const input of [...ODD_VALUES, Buffer.from("x"), ...oddInputs(calls[event][0])]) {
      const { error } = await socket.timeout(5000).emitWithAck(event, input);
      assertAnswered(
        error?.status ?? 200,
        error,
        `${event} ${JSON.stringify(input).slice(0, 300)}`,
      );
    }
  }
});

test("a broken, deep or oversized body is refused by its cause", async () => {
  const bodies = [
    ['{"bio": ', "malformed_request"],
    ['{"bio": "half a pair \\ud83d"}', "invalid_input"],
    ['{"bio": "a\\u0000b"}', "invalid_input"],
    [`{"bio": ${"[".repeat(30_000)}${"]".repeat(30_000)}}`, "invalid_input"],
    [JSON.stringify({ bio: "x".repeat(70_000) }), "request_too_large"],
  ];
  const headers = {
    "Content-Type": "application/json",
    Authorization: `Bearer ${ana.tokens.access_token}`,
  };
  const codeFor = async (path, options) =>
    (await (await fetch(world.url + path, { headers, ...options })).json()).error.code;
  for (const [body, code] of bodies)
    assert.equal(await codeFor("/me", { method: "PATCH", body }), code);
  assert.equal(await codeFor("/profiles/%E0%A4%A"), "malformed_request");
  assert.equal(await codeFor("/feed?cursor=nonsense"), "bad_cursor");
  assert.equal(await codeFor("/media/gallery/..%2F..%2Fsecret"), "invalid_input");
});
