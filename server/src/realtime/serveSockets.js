import { clientEvents, Refusal } from "@twonoons/common";
import { contextOf } from "../context.js";
import { explainError } from "../http/errors.js";
import { parseInput } from "../http/parseInput.js";
import { languageOf } from "../texts.js";

export const roomOfPerson = (profileId) => `person:${profileId}`;
export const roomOfSession = (sessionId) => `session:${sessionId}`;

/** Signs sockets in, and runs `events[name](ctx, input, socket)` for what they emit. */
export function serveSockets(services, io, events) {
  const { guard, limit, log } = services;
  const working = new Set();
  const languageOn = (socket) => languageOf(socket.handshake.headers["accept-language"]);

  io.use(async (socket, next) => {
    try {
      socket.data.session = await guard.check(socket.handshake.auth.token);
      if (!socket.data.session.isMember) throw new Refusal("onboarding_needed");
      next();
    } catch (error) {
      const data = explainError(error, { log, language: languageOn(socket), during: "handshake" });
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on("connection", (socket) => {
    const { session } = socket.data;
    const language = languageOn(socket);
    socket.join([roomOfPerson(session.profileId), roomOfSession(session.id)]);

    // A socket's events are handled one at a time, so they take effect in the order sent.
    let last = Promise.resolve();
    function inTurn(during, work) {
      const turn = last
        .then(() => work(contextOf(services, session)))
        .then(
          (data) => ({ data: data ?? null }),
          (error) => ({ error: explainError(error, { log, language, during }) }),
        )
        .finally(() => working.delete(turn));
      working.add(turn);
      return (last = turn);
    }

    for (const [event, schema] of Object.entries(clientEvents)) {
      socket.on(event, async (given, acknowledge) => {
        const answer = await inTurn(event, async (ctx) => {
          await limit("socketEvents", socket.id);
          return events[event](ctx, parseInput(schema, given, language), socket);
        });
        if (typeof acknowledge === "function") acknowledge(answer);
      });
    }
    socket.on("disconnect", () => inTurn("disconnect", (ctx) => events.disconnect(ctx, socket)));
  });

  return { settled: () => Promise.all(working) };
}
