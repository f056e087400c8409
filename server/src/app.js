import { Refusal } from "@twonoons/common";
import compression from "compression";
import cors from "cors";
import express from "express";
import { routes } from "./areas.js";
import { createApiRouter } from "./http/apiRouter.js";
import { answerError } from "./http/errors.js";
import { webApp } from "./http/webApp.js";

export function createApp(services, webRoot) {
  const { settings, log } = services;
  const app = express();
  app.disable("etag").disable("x-powered-by").set("trust proxy", settings.TRUST_PROXY);

  if (settings.WEB_URL !== settings.PUBLIC_URL) {
    const exposedHeaders = ["X-Server-Time"];
    app.use(cors({ origin: settings.WEB_URL, credentials: true, exposedHeaders, maxAge: 600 }));
  }
  app.use(compression());
  app.use(createApiRouter(services, routes));
  if (webRoot) app.use(webApp(webRoot));

  app.use((_request, _response, next) => next(new Refusal("not_found")));
  app.use(answerError(log));
  return app;
}
