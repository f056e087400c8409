import { field } from "@twonoons/common";
import * as z from "zod";

const url = (protocol, example) => z.url({ protocol, error: `must look like ${example}` });
const origin = url(/^https?$/, "https://twonoons.example").transform((at) => new URL(at).origin);
const list = (item) =>
  z
    .string()
    .transform((value) => value.split(",").map((entry) => entry.trim()))
    .pipe(z.array(item));
const address = z
  .string()
  .refine((value) => field.email.safeParse(value).success, "must be an e-mail address");

const SETTINGS = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  APP_SECRET: z.string().min(32, "must have 32 characters or more"),
  PUBLIC_URL: origin,
  MEDIA_DIR: z.string(),
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example"),
  MAIL_FROM: address,
  CONTACT_EMAIL: address,
  MODERATOR_EMAIL: address,
  TURN_URLS: list(z.string().regex(/^turns?:\S+$/, "must look like turn:relay.example:3478")),
  TURN_SECRET: z.string().min(16, "must have 16 characters or more"),

  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  WEB_URL: origin.optional(),
  TRUST_PROXY: z.string().default("loopback"),
  CALL_ROUTE: z.enum(["relay", "all"]).default("relay"),
  PUSH_WEBHOOK_URL: url(/^https?$/, "https://push.example/hook").optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
};

const PROVIDER_SETTINGS = {
  NAME: z.string(),
  ISSUER: url(/^https?$/, "https://accounts.example"),
  CLIENT_ID: z.string(),
  CLIENT_SECRET: z.string().optional(),
  TEAM_ID: z.string().optional(),
  KEY_ID: z.string().optional(),
  PRIVATE_KEY: z.string().optional(),
};

/**
 * Gives `{ settings }`, or `{ faults }` with a line for every setting that is missing or wrong.
 * An entry that hands in a part of its own names that part's settings in `except`.
 */
export function readSettings(env, { except = [] } = {}) {
  const faults = [];

  function read(schemas, prefix = "") {
    const wanted = Object.entries(schemas).filter(([name]) => !except.includes(name));
    const entries = wanted.map(([name, schema]) => {
      const value = env[prefix + name]?.trim() || undefined;
      const { data, error } = schema.safeParse(value);
      if (error) faults.push(`${prefix}${name}: ${value ? error.issues[0].message : "is missing"}`);
      return [name, data];
    });
    return Object.fromEntries(entries);
  }

  const settings = read(SETTINGS);
  settings.WEB_URL ??= settings.PUBLIC_URL;
  settings.providers = (env.OIDC_PROVIDERS?.match(/\w+/g) ?? []).map((id) => ({
    id: id.toLowerCase(),
    ...read(PROVIDER_SETTINGS, `OIDC_${id.toUpperCase()}_`),
  }));
  return faults.length > 0 ? { faults } : { settings };
}
