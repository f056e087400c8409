import * as z from "zod";
import { field } from "../fields.js";
import { endpoint } from "./endpoint.js";
import { id } from "./shapes.js";

const tokens = z
  .object({
    profile_id: id,
    access_token: z.string(),
    refresh_token: z.string().optional().meta({
      description: "Set as a cookie instead when the request has `X-Token-Store: cookie`",
    }),
  })
  .meta({ id: "Tokens" });

const signsIn = { access: "public", output: tokens };
const confirmed = { email: field.email, password: field.password(), code: field.code };
const provider = field.line(40, 1);
const proof = { provider, id_token: field.token, nonce: field.token };
const providerReply = {
  access: "public",
  redirects: true,
  input: { state: field.token, code: field.token.optional(), error: field.token.optional() },
};

export const accounts = {
  sendCode: endpoint("POST /auth/code", "Mail a code for signing up or resetting a password", {
    access: "public",
    input: { email: field.email, purpose: z.enum(["signup", "reset"]) },
  }),
  signUp: endpoint("POST /auth/signup", "Create an account", { ...signsIn, input: confirmed }),
  signIn: endpoint("POST /auth/login", "Sign in with a password", {
    ...signsIn,
    input: { email: field.email, password: field.password(1) },
  }),
  resetPassword: endpoint("POST /auth/reset", "Set a new password and end every other sign-in", {
    ...signsIn,
    input: confirmed,
  }),
  refresh: endpoint("POST /auth/refresh", "Trade a refresh token for new tokens", {
    ...signsIn,
    input: { refresh_token: field.token.optional() },
  }),
  signOut: endpoint("POST /auth/logout", "End this sign-in, or all of them", {
    access: "account",
    input: { everywhere: z.boolean().default(false) },
  }),
  changePassword: endpoint("PUT /me/password", "Change the password and end other sign-ins", {
    input: { current_password: field.password(1), password: field.password() },
  }),

  beginPlatform: endpoint("POST /auth/platform/nonce", "Start a sign-in with a provider", {
    access: "public",
    input: { provider },
    output: z.object({
      nonce: z.string(),
      client_id: z.string(),
      authorization_endpoint: z.string(),
      redirect_uri: z.string(),
      extra_params: z.record(z.string(), z.string()),
    }),
  }),
  platformReturn: endpoint("GET /auth/platform/callback", "Return to the app", providerReply),
  platformFormReturn: endpoint("POST /auth/platform/callback", "Return by form", providerReply),
  exchangePlatformCode: endpoint("POST /auth/platform/token", "Trade a code for an ID token", {
    access: "public",
    input: { provider, code: field.token, code_verifier: field.token },
    output: z.object({ id_token: z.string() }),
  }),
  platformSignIn: endpoint("POST /auth/platform", "Sign in or up with an ID token", {
    ...signsIn,
    input: proof,
  }),
  linkIdentity: endpoint("POST /me/identities", "Link a platform identity", { input: proof }),
  unlinkIdentity: endpoint("DELETE /me/identities/:provider", "Unlink a platform identity", {
    input: { provider },
  }),

  exportData: endpoint("GET /me/export", "Download everything stored about oneself", {
    access: "account",
    file: "application/zip",
  }),
  deleteAccount: endpoint("DELETE /me", "Delete one's account", { access: "account" }),
};
