import { randomUUID } from "node:crypto";
import { HOUR, MINUTE } from "@twonoons/common";
import { insertMessage, markRead } from "@twonoons/server/messages/queries.js";

// Threads of the first login, by the partner's place in the list: [is it theirs, body, corrects].
const THREADS = {
  3: [
    [false, "Could we look at our band's page next time? Nobody finds it."],
    [true, "Of course. Send me the link and the three songs you are proudest of."],
    [false, "Will do. Shukran!"],
  ],
  2: [
    [true, "My fingers hurt, but the F chord finally rings."],
    [false, "That is the hardest one. It gets easier from here."],
    [true, "ありがとう! See you at the next lesson."],
  ],
  1: [
    [true, "¡Hola, Mia! ¿Qué hiciste el fin de semana?"],
    [false, "Ayer yo cociné tacos para mis amigos y ellos gustaron mucho."],
    [true, "Ayer cociné tacos para mis amigos y les gustaron mucho.", true],
    [false, "Ah, gustar again. One day I will get it right."],
    [true, "You are very close! Next time we practise ordering food."],
    [true, "And I have been working on that strumming pattern."],
  ],
};

export async function addThreads(ctx, members) {
  for (const [place, lines] of Object.entries(THREADS)) {
    const pair = [members[0].id, members[place].id];
    for (const [index, [isTheirs, body, corrects]] of lines.entries()) {
      const [me, partner_id] = isTheirs ? pair.toReversed() : pair;
      const now = new Date(ctx.now - (place - 1) * 20 * HOUR - (lines.length - index) * 4 * MINUTE);
      const corrected_text = corrects ? lines[index - 1][1] : null;
      const as = { ...ctx, me, now };
      await markRead(as, { partner_id, number: index });
      await insertMessage(as, { client_id: randomUUID(), partner_id, body, corrected_text });
    }
  }
}
