import { api, ERROR_STATUS } from "@twonoons/common";
import { http, HttpResponse } from "msw";
import { setupServer } from "msw/native";
import { createAccounts } from "./accounts";
import { NOW, RESPONSES } from "./responses";

export const SERVER_URL = "https://twonoons.test";
export const accounts = createAccounts();

/** The endpoint name of every request in the current test. */
export const requestLog = [];

export const createErrorResponse = (code) =>
  HttpResponse.json({ error: { code } }, { status: ERROR_STATUS[code] });

const ACCOUNT_RESPONSES = {
  signIn: (input) => accounts.signIn(input) ?? createErrorResponse("wrong_credentials"),
  refresh: (input) =>
    accounts.rotateTokens(input.refresh_token) ?? createErrorResponse("signed_out"),
};

function createHandler(endpointName, response) {
  const { method, path, access, hasBody } = api[endpointName];
  return http[method.toLowerCase()](SERVER_URL + path, async ({ request }) => {
    requestLog.push(endpointName);
    const accessToken = request.headers.get("Authorization")?.replace("Bearer ", "");
    if (access !== "public" && !accounts.isAccessTokenValid(accessToken))
      return createErrorResponse("token_expired");

    const input = hasBody
      ? await request.json()
      : Object.fromEntries(new URL(request.url).searchParams);
    const body = typeof response === "function" ? await response(input) : response;
    if (body instanceof Response) return body;
    return HttpResponse.json(body, { headers: { "X-Server-Time": String(NOW) } });
  });
}

const server = setupServer(
  ...Object.keys(api).map((name) =>
    createHandler(name, ACCOUNT_RESPONSES[name] ?? RESPONSES[name]),
  ),
);

/** Overrides the response of `endpointName` for the current test. */
export const mockEndpoint = (endpointName, response) =>
  server.use(createHandler(endpointName, response));

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
beforeEach(() => {
  server.resetHandlers();
  requestLog.length = 0;
});
afterAll(() => server.close());
