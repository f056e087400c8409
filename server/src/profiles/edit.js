import { iso1A2Code } from "@rapideditor/country-coder";
import { coarsen, Refusal, SKILL_KINDS } from "@twonoons/common";
import { COUNTRY_CODES } from "@twonoons/common/locales";
import { transaction } from "../db/transaction.js";
import { changeBirth } from "./birth.js";
import * as queries from "./queries.js";
import { showOwnProfile } from "./view.js";

/** Runs `change(tx, profile)` with the caller's profile locked, then updates feed and search. */
export const changeOwnProfile = (ctx, change) =>
  transaction(ctx, async (tx) => {
    const [profile] = await queries.lockProfiles(tx, [ctx.me]);
    const result = await change(tx, profile);
    await queries.refreshListing(tx, ctx.me);
    return result;
  });

export async function updateMe(ctx, changes) {
  await changeOwnProfile(ctx, async (tx, before) => {
    const touchesBirth = "birth_year" in changes || "birthday_passed" in changes;
    const birth = touchesBirth ? changeBirth(tx, before, changes) : {};
    if (changes.country) await queries.dropPositionOutside(tx, changes.country);
    await queries.updateProfile(tx, { ...changes, ...birth });
    for (const kind of SKILL_KINDS) {
      if (changes[kind]) await queries.replaceSkills(tx, kind, changes[kind]);
    }
  });
  return showOwnProfile(ctx);
}

export async function locate(ctx, position) {
  const { latitude, longitude } = coarsen(position);
  const country = iso1A2Code([longitude, latitude], { level: "territory" });
  if (!COUNTRY_CODES.includes(country)) return { country: null };
  const changes = { country, coarse_lat: latitude, coarse_lng: longitude };
  await changeOwnProfile(ctx, (tx) => queries.updateProfile(tx, changes));
  return { country };
}

export async function finishOnboarding(ctx) {
  await changeOwnProfile(ctx, async (tx, { onboarded }) => {
    if (onboarded) return;
    const { photos, skills } = await showOwnProfile(tx);
    if (skills.offers.length + skills.wants.length === 0) throw new Refusal("profile_incomplete");
    if (photos.length === 0) throw new Refusal("photo_needed");
    await queries.markOnboarded(tx);
  });
  return showOwnProfile(ctx);
}
