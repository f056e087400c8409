import { Refusal, SECOND, urlOf } from "@twonoons/common";
import { i18n } from "../locales/i18n";
import { tokenStore } from "../services/tokenStore";
import { getServerUrl, setServerReachable, updateClockOffset } from "./connection";

export const REQUEST_TIMEOUT = 15 * SECOND;

export const createHeaders = (accessToken) => ({
  "Accept-Language": i18n.language,
  ...tokenStore.headers,
  ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
});

function parseErrorBody(text) {
  try {
    return JSON.parse(text).error;
  } catch {
    return undefined;
  }
}

/** Returns the body `text` validated by `endpoint.output`, or throws a Refusal. */
export function parseResponse(endpoint, status, text) {
  const error = status >= 400 ? parseErrorBody(text) : undefined;
  // A 5xx without the API's error body comes from a proxy whose upstream is down.
  const isProxyError = status >= 500 && !error;
  setServerReachable(!isProxyError);
  if (isProxyError) throw new Refusal("offline");
  if (status >= 400) throw new Refusal(error?.code ?? "bad_response", error?.details);
  try {
    return endpoint.output ? endpoint.output.parse(JSON.parse(text)) : null;
  } catch (cause) {
    throw new Refusal("bad_response", {}, { cause });
  }
}

/** Sends one request to `endpoint`, and aborts it after REQUEST_TIMEOUT. */
export async function sendRequest(endpoint, input, accessToken) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT);
  let response;
  let text;
  try {
    response = await fetch(getServerUrl(urlOf(endpoint, input)), {
      method: endpoint.method,
      headers: {
        ...createHeaders(accessToken),
        ...(endpoint.hasBody && { "Content-Type": "application/json" }),
      },
      body: endpoint.hasBody ? JSON.stringify(input) : undefined,
      credentials: "include",
      signal: controller.signal,
    });
    updateClockOffset(response.headers.get("X-Server-Time"));
    if (endpoint.file && response.ok) {
      clearTimeout(timer);
      return new Uint8Array(await response.arrayBuffer());
    }
    text = await response.text();
  } catch (cause) {
    if (controller.signal.aborted) throw new Refusal("timed_out", {}, { cause });
    setServerReachable(false);
    throw new Refusal("offline", {}, { cause });
  } finally {
    clearTimeout(timer);
  }
  return parseResponse(endpoint, response.status, text);
}
