import assert from "node:assert/strict";
import { createHash, randomBytes } from "node:crypto";
import { test } from "node:test";
import { exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from "jose";
import { createProviders } from "@twonoons/server/auth/providers.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const visitor = world.device();
const provider = "example";

/** Does what the app and its browser do, up to the proof that `POST /auth/platform` takes. */
async function authorize(claims, { code_verifier: sent } = {}) {
  world.identity.claims = { email: `${claims.sub}@example.com`, email_verified: true, ...claims };
  const { nonce, authorization_endpoint, extra_params, ...client } = await visitor.beginPlatform({
    provider,
  });
  const code_verifier = randomBytes(32).toString("base64url");
  const query = new URLSearchParams({
    ...client,
    ...extra_params,
    response_type: "code",
    state: "app.state",
    code_challenge: createHash("sha256").update(code_verifier).digest("base64url"),
    code_challenge_method: "S256",
  });
  const follow = async (url) => (await fetch(url, { redirect: "manual" })).headers.get("location");
  const backInApp = await follow(await follow(`${authorization_endpoint}?${query}`));
  assert.match(backInApp, /^twonoons:\/\/signed-in\?state=app\.state&code=/);

  const code = new URL(backInApp).searchParams.get("code");
  const exchange = { provider, code, code_verifier: sent ?? code_verifier };
  return { provider, nonce, ...(await visitor.exchangePlatformCode(exchange)) };
}

test("an identity signs up once, and then signs in whatever its address becomes", async () => {
  assert.deepEqual((await visitor.about()).providers, [{ id: provider, name: "Example ID" }]);
  const first = await visitor.platformSignIn(await authorize({ sub: "pat" }));
  const again = await visitor.platformSignIn(
    await authorize({ sub: "pat", email: "p@example.com" }),
  );
  assert.equal(again.profile_id, first.profile_id);
});

test("a token with the wrong issuer, audience, expiry, nonce or signature is refused", async () => {
  const past = world.clock.now() / 1000 - 1;
  for (const wrong of [
    { iss: "https://id.example" },
    { aud: "other" },
    { exp: past },
    { nonce: "x" },
  ]) {
    const proof = await authorize({ sub: "eve", ...wrong });
    await refused(visitor.platformSignIn(proof), "platform_refused");
  }

  const proof = await authorize({ sub: "eve" });
  const [header, claims] = proof.id_token
    .split(".", 2)
    .map((part) => JSON.parse(Buffer.from(part, "base64url")));
  const { privateKey } = await generateKeyPair("ES256");
  const id_token = await new SignJWT(claims).setProtectedHeader(header).sign(privateKey);
  await refused(visitor.platformSignIn({ ...proof, id_token }), "platform_refused");
  await refused(visitor.platformSignIn({ ...proof, nonce: claims.nonce }), "platform_refused");

  await visitor.platformSignIn(proof);
  await refused(visitor.platformSignIn(proof), "platform_refused");
});

test("a code needs its verifier, and a new account a confirmed address", async () => {
  await refused(authorize({ sub: "kim" }, { code_verifier: "x".repeat(43) }), "platform_refused");
  const unconfirmed = await authorize({ sub: "kim", email_verified: false });
  await refused(visitor.platformSignIn(unconfirmed), "platform_email_needed");
});

test("an identity joins an existing account only by being linked from inside it", async () => {
  const [ana, ben] = [await world.member("Ana"), await world.member("Ben")];
  const asAna = () => authorize({ sub: "ana", email: ana.email });
  await refused(visitor.platformSignIn(await asAna()), "email_in_use");

  await ana.linkIdentity(await asAna());
  assert.equal((await visitor.platformSignIn(await asAna())).profile_id, ana.id);
  await refused(ben.linkIdentity(await asAna()), "identity_in_use");
  await ana.unlinkIdentity({ provider });
  assert.deepEqual((await ana.me()).providers, []);
});

test("with a private key, as for Apple, the secret is a signed token and the reply a form", async () => {
  const { privateKey, publicKey } = await generateKeyPair("ES256", { extractable: true });
  const [example] = world.ctx.settings.providers;
  const team = { TEAM_ID: "TEAM", KEY_ID: "KEY", PRIVATE_KEY: await exportPKCS8(privateKey) };
  const providers = createProviders({
    PUBLIC_URL: world.url,
    providers: [{ ...example, ...team }],
  });
  const apple = providers.get(provider);
  const { authorization_endpoint, extra_params, redirect_uri } = await apple.authorization("n");
  assert.equal(extra_params.response_mode, "form_post");

  const code_verifier = "v".repeat(43);
  const query = new URLSearchParams({
    response_type: "code",
    redirect_uri,
    code_challenge: code_verifier,
  });
  const reply = await fetch(`${authorization_endpoint}?${query}`, { redirect: "manual" });
  const code = new URL(reply.headers.get("location")).searchParams.get("code");
  let secret;
  world.identity.server.service.once(
    "beforeResponse",
    (_reply, { body }) => (secret = body.client_secret),
  );
  await apple.exchange({ code, code_verifier });
  await jwtVerify(secret, publicKey, {
    issuer: "TEAM",
    subject: "twonoons",
    audience: example.ISSUER,
  });

  const body = new URLSearchParams({ state: "web.s", code: "c", user: "{}" });
  const returned = await fetch(redirect_uri, { method: "POST", body, redirect: "manual" });
  assert.equal(returned.headers.get("location"), `${world.url}/signed-in?state=web.s&code=c`);
});
