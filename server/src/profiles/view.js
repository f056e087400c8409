import { Refusal } from "@twonoons/common";
import { offsetAt } from "../availability/zones.js";
import { findOwnProfile, findProfile, findVisible } from "./queries.js";

export async function showProfile(ctx, { id }) {
  const found = await findProfile(ctx, id);
  if (!found) throw new Refusal("not_available");
  const { time_zone, ...profile } = found;
  return { ...profile, utc_offset: offsetAt(time_zone, ctx.now) };
}

export async function showOwnProfile(ctx) {
  const profile = await findOwnProfile(ctx);
  if (!profile) throw new Refusal("signed_out");
  return { ...profile, utc_offset: offsetAt(profile.time_zone, ctx.now) };
}

/** Another person whom the caller may see. Every reason why not gives the same refusal. */
export async function requireVisible(ctx, id) {
  if (id === ctx.me) throw new Refusal("not_yourself");
  const person = await findVisible(ctx, id);
  if (!person) throw new Refusal("not_available");
  return person;
}
