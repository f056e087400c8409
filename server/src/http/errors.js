import { describeError, Refusal } from "@twonoons/common";
import { refusalOfDatabaseError } from "../db/errors.js";
import { languageOf, textsIn } from "../texts.js";

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  // Express and its body parsers mark what they reject with a 4xx status.
  if (error.status === 413) return new Refusal("request_too_large");
  if (error.status === 404) return new Refusal("not_found");
  if (error.status < 500) return new Refusal("malformed_request", { cause: error.message });
  return refusalOfDatabaseError(error) ?? new Refusal("server_error");
}

/** What a caller is told of any error, over HTTP or a socket. The server's own faults are logged. */
export function explainError(error, { log, language, during }) {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) log.error({ err: error.cause ?? error, during }, refusal.code);
  const { status, code, details } = refusal;
  return { status, code, message: describeError(textsIn(language), refusal), details };
}

export const answerError = (log) => (thrown, request, response, _next) => {
  const error = explainError(thrown, {
    log,
    language: languageOf(request.headers["accept-language"]),
    during: `${request.method} ${request.route?.path}`,
  });
  if (response.headersSent) return response.destroy();
  if (error.code === "rate_limited") response.set("Retry-After", error.details.seconds);
  response.status(error.status).set("Cache-Control", "no-store").json({ error });
};
