// A browser has no secure store, so there the refresh token lives where scripts cannot read it.
import { DAY } from "@twonoons/common";
import { parse } from "cookie";

const NAME = "twonoons_refresh";

// Other sites cannot send this header, which also keeps them from using the cookie.
const usesCookie = (request) => request.headers["x-token-store"] === "cookie";

const optionsFor = ({ settings }) => ({
  httpOnly: true,
  sameSite: "strict",
  secure: settings.PUBLIC_URL.startsWith("https:"),
  path: "/auth/refresh",
});

export const readRefreshCookie = (request) =>
  usesCookie(request) ? parse(request.headers.cookie ?? "")[NAME] : undefined;

export function handOver(ctx, { request, response }, tokens) {
  if (!usesCookie(request)) return tokens;
  const { refresh_token, ...readable } = tokens;
  response.cookie(NAME, refresh_token, { ...optionsFor(ctx), maxAge: 90 * DAY });
  return readable;
}

export const clearRefreshCookie = (ctx, response) => response.clearCookie(NAME, optionsFor(ctx));
