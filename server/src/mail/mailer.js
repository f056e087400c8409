import { SECOND } from "@twonoons/common";
import nodemailer from "nodemailer";
import { htmlOf, plainTextOf } from "./layout.js";

export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    connectionTimeout: 5 * SECOND,
    greetingTimeout: 5 * SECOND,
    socketTimeout: 20 * SECOND,
  });

  return {
    /** `letter` is `{ language, subject, paragraphs, code?, action?, footer? }`, all plain text. */
    send: ({ to, invitation, ...letter }) =>
      transport.sendMail({
        from: { name: "Twonoons", address: MAIL_FROM },
        to: { address: to },
        subject: letter.subject,
        text: plainTextOf(letter),
        html: htmlOf(letter),
        icalEvent: invitation,
      }),
  };
}
