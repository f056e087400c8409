import { MINUTE, Refusal, SECOND } from "@twonoons/common";
import { errors, jwtVerify, SignJWT } from "jose";

export const ACCESS_TOKEN_LIFE = 15 * MINUTE;

export async function issueTokens({ keys, now }, { id, account_id, generation }) {
  const claim = `${id}.${generation}`;
  return {
    profile_id: account_id,
    access_token: await new SignJWT({ sid: id, gen: generation })
      .setProtectedHeader({ alg: "HS256" })
      .setSubject(account_id)
      .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFE))
      .sign(keys.signing),
    refresh_token: `${claim}.${keys.hash("refresh", claim)}`,
  };
}

export async function readAccessToken({ keys, now }, token) {
  try {
    const options = { algorithms: ["HS256"], currentDate: now };
    const { payload } = await jwtVerify(token, keys.signing, options);
    return { id: payload.sid, generation: payload.gen, expiresAt: payload.exp * SECOND };
  } catch (error) {
    throw new Refusal(error instanceof errors.JWTExpired ? "token_expired" : "signed_out");
  }
}

export function readRefreshToken({ keys }, token = "") {
  const [id, generation, proof = ""] = token.split(".");
  if (!keys.matches("refresh", `${id}.${generation}`, proof)) throw new Refusal("signed_out");
  return { id, generation: Number(generation) };
}
