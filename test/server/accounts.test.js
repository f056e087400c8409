import assert from "node:assert/strict";
import { test } from "node:test";
import { api, DAY, MINUTE } from "@twonoons/common";
import { waitUntil } from "../support/waitUntil.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const visitor = world.device();
const password = "correct horse";

async function codeFor(email, purpose) {
  await visitor.sendCode({ email, purpose });
  return world.takeCode(email);
}

async function memberWithPassword() {
  const { email } = await world.member("Ana");
  const tokens = await visitor.resetPassword({
    email,
    password,
    code: await codeFor(email, "reset"),
  });
  return Object.assign(world.device(tokens), { email });
}

test("sign-up takes an address and a code as people type them", async () => {
  await visitor.sendCode({ email: "  Zoe@Example.COM ", purpose: "signup" });
  const code = await world.takeCode("zoe@example.com");
  const typed = {
    email: "ZOE@example.com",
    password: "pässwort 1",
    code: code.replace(/^.../, " $& "),
  };
  const zoe = world.device(await visitor.signUp(typed));

  assert.deepEqual(
    [(await zoe.me()).email, (await zoe.me()).onboarded],
    ["zoe@example.com", false],
  );
  await refused(zoe.feed(), "onboarding_needed");
  await refused(visitor.signUp(typed), "wrong_code");
  await visitor.signIn({ email: "zoe@example.com ", password: typed.password.normalize("NFD") });

  const stored = await world.db.row`
    select password_hash, (select json_agg(c)::text from mailed_codes c) as codes
    from accounts where id = ${zoe.id}`;
  assert.match(stored.password_hash, /^\$argon2id\$/);
  assert.ok(!stored.codes.includes(code));
});

test("a code dies after five wrong tries, or fifteen minutes, and fits one purpose", async () => {
  const email = "tries@example.com";
  let code = await codeFor(email, "signup");
  await refused(visitor.resetPassword({ email, password, code }), "wrong_code");
  const wrong = code === "000000" ? "000001" : "000000";
  for (let tries = 0; tries < 5; tries += 1) {
    await refused(visitor.signUp({ email, password, code: wrong }), "wrong_code");
  }
  await refused(visitor.signUp({ email, password, code }), "wrong_code");

  code = await codeFor(email, "signup");
  world.clock.advance(15 * MINUTE);
  await refused(visitor.signUp({ email, password, code }), "wrong_code");
});

test("only the inbox learns whether an address is registered", async () => {
  const { email } = await memberWithPassword();
  assert.equal((await visitor.sendCode({ email, purpose: "signup" })).status, 204);
  assert.match((await world.takeMail(email)).text, /already has an account/);
  assert.equal((await visitor.sendCode({ email: "no@example.com", purpose: "reset" })).status, 204);
  assert.doesNotMatch((await world.takeMail("no@example.com")).text, /\d{6}/);
  await refused(visitor.signIn({ email, password: "not this" }), "wrong_credentials");
  await refused(visitor.signIn({ email: "no@example.com", password }), "wrong_credentials");
});

test("two tabs and a lost reply sign nobody out, but a copied refresh token does", async () => {
  const { tokens: first } = await world.member("Ana");
  const [tab, otherTab] = await Promise.all([visitor.refresh(first), visitor.refresh(first)]);
  assert.equal(tab.refresh_token, otherTab.refresh_token);

  await visitor.refresh(tab);
  world.clock.advance(DAY);
  const ana = world.device(await visitor.refresh(tab));
  await ana.me();

  world.clock.advance(2 * MINUTE);
  await refused(visitor.refresh(tab), "signed_out");
  await refused(ana.me(), "signed_out");
  await refused(visitor.refresh(ana.tokens), "signed_out");
});

test("an access token lasts fifteen minutes", async () => {
  const ana = await world.member("Ana");
  await ana.me();
  world.clock.advance(15 * MINUTE);
  assert.equal((await (await ana.fetch(api.me)).json()).error.code, "token_expired");
});

test("a browser's refresh token is a cookie that scripts and other sites cannot use", async () => {
  const { email } = await memberWithPassword();
  const browser = Object.assign(world.device(), { headers: { "X-Token-Store": "cookie" } });
  const response = await browser.fetch(api.signIn, { email, password });
  const cookie = response.headers.get("set-cookie");
  assert.match(cookie, /HttpOnly; SameSite=Strict/);
  assert.equal((await response.json()).refresh_token, undefined);

  browser.headers.Cookie = cookie.split(";")[0];
  assert.ok((await browser.refresh()).access_token);
  delete browser.headers["X-Token-Store"];
  await refused(browser.refresh(), "signed_out");
});

const ENDINGS = {
  "signing out everywhere": (ana) => ana.signOut({ everywhere: true }),
  "changing the password": (ana) => ana.changePassword({ current_password: password, password }),
  "resetting the password": async ({ email }) =>
    visitor.resetPassword({ email, password, code: await codeFor(email, "reset") }),
  "deleting the account": (ana) => ana.deleteAccount(),
  "a suspension": (ana) => world.db.run`select moderation.suspend(${ana.id})`,
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`${name} ends another device's sign-in, socket and push token`, async () => {
    const ana = await memberWithPassword();
    const tablet = await world.deviceOf(ana);
    const socket = await tablet.connect();
    await tablet.savePushToken({ token: name, platform: "ios" });

    await end(ana);
    await waitUntil(() => socket.disconnected);
    await refused(tablet.me(), "signed_out");
    await refused(tablet.refresh(tablet.tokens), "signed_out");
    assert.equal(await world.db.row`select from push_tokens where token = ${name}`, undefined);
  });
}

test("signing out leaves other devices alone, and a password change needs the old one", async () => {
  const ana = await memberWithPassword();
  const tablet = await world.deviceOf(ana);
  await tablet.signOut();
  await refused(tablet.me(), "signed_out");
  await refused(ana.changePassword({ current_password: "guess", password }), "wrong_password");
});
