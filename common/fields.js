import * as z from "zod";
import { LIMITS } from "./limits.js";

/** Marks a refinement with the `invalid.<name>` text that explains it. */
export const problem = (name, limit) => ({ params: { problem: name, limit }, abort: true });

/** The length that every text limit counts: code points, without outer spaces. */
export const lengthOf = (value) => [...value.trim()].length;

export const isDistinct = (values) => new Set(values).size === values.length;

// Arabic, Persian, Indic, Thai and full-width digits. The Indic blocks start at 6, not at 0.
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯๐-๙０-９]/g;

/** Turns digits as any keyboard types them into 0 to 9, and drops spaces and dashes. */
export const plainDigits = (value) =>
  value.replace(/[\s-]/g, "").replace(OTHER_DIGITS, (digit) => {
    const shift = /[०-৯]/.test(digit) ? 6 : 0;
    return String((digit.charCodeAt(0) % 16) - shift);
  });

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const storable = z.string().refine((value) => !/[\0\p{Cs}]/u.test(value), problem("characters"));

const sized = (schema, min, max, measure = lengthOf) =>
  schema
    .refine((value) => measure(value) >= min, problem(min > 1 ? "too_short" : "required", min))
    .refine((value) => measure(value) <= max, problem("too_long", max))
    .meta({ minLength: min, maxLength: max });

const text = (max, min = 0) => sized(storable.trim(), min, max);

// Direction overrides would let a name rearrange the sentence around it.
const onOneLine = (value) =>
  value
    .replace(/[\u200b\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();

function isTimeZone(timeZone) {
  try {
    return /^[a-z]/i.test(timeZone) && Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const ADDRESS = /^[^\s\p{C}@"<>()[\]\\,;:]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;
const inThisCentury = [(value) => value.startsWith("20"), problem("year")];

export const field = {
  id: z.uuid().toLowerCase(),
  text,
  line: (max, min = 0) => sized(storable.overwrite(onOneLine), min, max),
  token: text(4096, 1),
  cursor: z.string().max(200).optional(),
  email: text(254, 1)
    .normalize()
    .toLowerCase()
    .refine((value) => ADDRESS.test(value), problem("email")),
  password: (min = LIMITS.passwordMin) =>
    sized(storable.normalize("NFKC"), min, LIMITS.password, (value) => [...value].length),
  code: z
    .string()
    .overwrite(plainDigits)
    .refine(
      (value) => value.length === LIMITS.codeDigits && /^\d+$/.test(value),
      problem("code", LIMITS.codeDigits),
    ),
  timeZone: text(64, 1).refine(isTimeZone, problem("time_zone")),
  date: z.iso.date().refine(...inThisCentury),
  startTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  endTime: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/),
  instant: z.iso
    .datetime({ offset: true })
    .refine(...inThisCentury)
    .transform((value) => new Date(value)),
  set: (item, min, max) => z.array(item).min(min).max(max).refine(isDistinct, problem("repeated")),
};
