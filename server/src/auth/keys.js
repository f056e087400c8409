import { createHmac, subtle, timingSafeEqual } from "node:crypto";

/** Keyed hashes and the signing key, all derived from the one secret. */
export async function createKeys(secret) {
  const hash = (purpose, value) =>
    createHmac("sha256", secret).update(`${purpose}\n${value}`).digest("base64url");

  const signing = await subtle.importKey(
    "raw",
    Buffer.from(hash("key", "access token")),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  );

  function matches(purpose, value, claimedHash) {
    const [real, claimed] = [hash(purpose, value), claimedHash].map((text) => Buffer.from(text));
    return real.length === claimed.length && timingSafeEqual(real, claimed);
  }

  return { hash, matches, signing };
}
