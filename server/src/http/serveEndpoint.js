import { Refusal } from "@twonoons/common";
import express from "express";
import { contextOf } from "../context.js";
import { languageOf } from "../texts.js";
import { parseInput } from "./parseInput.js";

const limit = "64kb";
const readJson = express.json({ limit });
const readForm = express.urlencoded({ limit });

/** The middleware for one endpoint: sign-in, input, `handler(ctx, input, http)`, answer. */
export function serveEndpoint(services, endpoint, handler) {
  async function serve(request, response) {
    response.setHeader("Cache-Control", "no-store");
    response.setHeader("X-Content-Type-Options", "nosniff");
    response.setHeader("X-Server-Time", services.clock.now().getTime());

    let session;
    if (endpoint.access !== "public") {
      session = await services.guard.check(request.headers.authorization?.replace(/^Bearer /i, ""));
      if (endpoint.access === "member" && !session.isMember) throw new Refusal("onboarding_needed");
    }

    const language = languageOf(request.headers["accept-language"]);
    const given = { ...(endpoint.hasBody ? request.body : request.query), ...request.params };
    const input = parseInput(endpoint.input, given, language);
    const ctx = contextOf(services, session);
    const result = await handler(ctx, input, { request, response, language });

    if (endpoint.output) response.json(result);
    else if (endpoint.redirects) response.redirect(303, result);
    else if (!endpoint.file) response.status(204).end();
  }

  return endpoint.hasBody ? [endpoint.redirects ? readForm : readJson, serve] : serve;
}
