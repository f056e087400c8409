import { api } from "@twonoons/common";
import express from "express";
import { serveEndpoint } from "./serveEndpoint.js";

const getFirstSegment = (path) => path.split("/", 2)[1];

/**
 * Returns middleware that serves every endpoint of `api` with `handlers[name]`. Express tests routes
 * in sequence, so they are split into one small router per first path segment.
 */
export function createApiRouter(services, handlers) {
  const routersBySegment = new Map();
  for (const [name, endpoint] of Object.entries(api)) {
    const segment = getFirstSegment(endpoint.path);
    if (!routersBySegment.has(segment)) routersBySegment.set(segment, express.Router());
    const route = routersBySegment.get(segment).route(endpoint.path);
    route[endpoint.method.toLowerCase()](serveEndpoint(services, endpoint, handlers[name]));
  }

  return function routeRequest(request, response, next) {
    const router = routersBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
