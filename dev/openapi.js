import { api, ERROR_STATUS } from "@twonoons/common";
import * as z from "zod";
import { createDocument } from "zod-openapi";
import packageJson from "../package.json" with { type: "json" };

const serverErrorCodes = Object.keys(ERROR_STATUS).filter((code) => ERROR_STATUS[code] > 0);
const errorSchema = z
  .object({
    error: z.object({
      status: z.int(),
      code: z.enum(serverErrorCodes),
      message: z.string(),
      details: z.looseObject({}),
    }),
  })
  .meta({ id: "Error" });
const binarySchema = z.string().meta({ format: "binary" });

const ACCESS_DESCRIPTIONS = {
  public: "Needs no sign-in.",
  account: "Needs an access token.",
  member: "Needs an access token and finished onboarding.",
};

const toContent = (schema, mediaType = "application/json") => ({
  content: { [mediaType]: { schema } },
});

function describeSuccess({ output, file, redirects }) {
  if (output) return { 200: { description: "OK", ...toContent(output) } };
  if (file) return { 200: { description: "OK", ...toContent(binarySchema, file) } };
  return redirects ? { 303: { description: "See Other" } } : { 204: { description: "No Content" } };
}

function describeBody({ upload, hasBody, redirects }, schema) {
  if (upload) return toContent(z.object({ [upload]: binarySchema }), "multipart/form-data");
  if (!hasBody) return undefined;
  return toContent(schema, redirects ? "application/x-www-form-urlencoded" : undefined);
}

function describeOperation(operationId, endpoint) {
  const fields = Object.entries(endpoint.input.shape);
  const isPathField = ([name]) => endpoint.path.split("/").includes(`:${name}`);
  const pathSchema = z.object(Object.fromEntries(fields.filter(isPathField)));
  const otherSchema = z.object(Object.fromEntries(fields.filter((field) => !isPathField(field))));

  return {
    operationId,
    summary: endpoint.summary,
    description: ACCESS_DESCRIPTIONS[endpoint.access],
    security: endpoint.access === "public" ? [] : [{ bearer: [] }],
    requestParams: endpoint.hasBody
      ? { path: pathSchema }
      : { path: pathSchema, query: otherSchema },
    requestBody: describeBody(endpoint, otherSchema),
    responses: {
      ...describeSuccess(endpoint),
      default: { description: "Error", ...toContent(errorSchema) },
    },
  };
}

/** Returns the contents of docs/openapi.json, generated from the zod schemas in common/api. */
export function generateOpenApi() {
  const paths = {};
  for (const [name, endpoint] of Object.entries(api)) {
    const path = endpoint.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: describeOperation(name, endpoint),
    };
  }
  const document = createDocument({
    openapi: "3.1.0",
    info: { title: "Twonoons API", version: packageJson.version },
    components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    paths,
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
