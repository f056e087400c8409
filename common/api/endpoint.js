import * as z from "zod";

/**
 * Describes one route for the server, the app and the API reference.
 *
 * `input` holds the path's parameters together with the query (GET, DELETE) or the JSON body.
 * `output` is the JSON answer, `file` the media type of any other; with neither it answers 204.
 * `access` is "member" (signed in and onboarded), "account" (signed in) or "public".
 */
export function endpoint(route, summary, { input = {}, access = "member", ...rest } = {}) {
  const [method, path] = route.split(" ");
  return {
    method,
    path,
    summary,
    access,
    hasBody: method !== "GET" && method !== "DELETE" && !rest.upload,
    input: input instanceof z.ZodType ? input : z.object(input),
    ...rest,
  };
}

/** The path, and for a route without a body the query, that carry an input. */
export function urlOf(route, input) {
  const rest = { ...input };
  const path = route.path.replace(/:(\w+)/g, (_match, name) => {
    delete rest[name];
    return encodeURIComponent(input[name]);
  });
  const query = Object.entries(route.hasBody ? {} : rest)
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return query.length > 0 ? `${path}?${query.join("&")}` : path;
}
