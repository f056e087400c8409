import { promisify } from "node:util";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that delivers nothing, and hands each mail to `onMail`. */
export async function startMailCatcher(onMail, port = 0) {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, done) {
      simpleParser(stream).then((mail) => {
        onMail(mail);
        done();
      }, done);
    },
  });
  // A sender that dies in the middle of a mail is no fault of the catcher's.
  server.on("error", (error) => {
    if (!["ECONNRESET", "EPIPE"].includes(error.code)) throw error;
  });
  await promisify(server.listen.bind(server))(port, "127.0.0.1");
  const listening = server.server.address().port;
  return {
    port: listening,
    url: `smtp://127.0.0.1:${listening}`,
    stop: promisify(server.close.bind(server)),
  };
}
