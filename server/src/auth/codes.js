import { randomInt } from "node:crypto";
import { LIMITS, Refusal } from "@twonoons/common";
import { textsIn } from "../texts.js";
import { findAccount, saveCode, tryCode } from "./queries.js";

const hashOf = ({ keys }, email, code) => keys.hash("code", `${email}\n${code}`);

/** Always stores a code and sends one mail, so only the inbox learns if the address is known. */
export async function sendCode(ctx, { email, purpose }, language) {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, "0");
  await saveCode(ctx, { email, purpose, codeHash: hashOf(ctx, email, code) });
  const isOfUse = Boolean(await findAccount(ctx, email)) === (purpose === "reset");

  const t = textsIn(language);
  const values = { minutes: LIMITS.codeMinutes };
  const content = isOfUse
    ? { paragraphs: [t(`mail.${purpose}.body`, values)], code }
    : { paragraphs: [t(`mail.${purpose}.instead`)] };
  try {
    const subject = t(`mail.${purpose}.subject`);
    await ctx.mailer.send({ to: email, language, subject, footer: t("mail.notYou"), ...content });
  } catch (cause) {
    throw new Refusal("mail_unavailable", {}, { cause });
  }
}

export async function redeemCode(ctx, purpose, { email, code }) {
  const outcome = await tryCode(ctx, { email, purpose, codeHash: hashOf(ctx, email, code) });
  if (!outcome?.is_right) throw new Refusal("wrong_code");
}
