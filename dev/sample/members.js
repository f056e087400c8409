import { insertAccount } from "@twonoons/server/auth/queries.js";
import { storePhoto } from "@twonoons/server/photos/gallery.js";
import { finishOnboarding, updateMe } from "@twonoons/server/profiles/edit.js";

export async function skillIdsByName({ db }) {
  const skills = await db.rows`select name, id from skills`;
  return Object.fromEntries(skills.map(({ name, id }) => [name, id]));
}

/** Takes a person through onboarding by the server's own rules, and returns their profile. */
export async function addMember(ctx, { email, passwordHash, profile, offers, wants, photos }) {
  const { id } = await insertAccount(ctx, { email, passwordHash, language: "en" });
  const as = { ...ctx, me: id };
  const ids = await skillIdsByName(ctx);
  await updateMe(as, {
    ...profile,
    offers: offers.map((name, index) => ({
      id: ids[name],
      level: index === 0 ? "expert" : "intermediate",
      note: "",
    })),
    wants: wants.map((name) => ({ id: ids[name], level: "beginner", note: "" })),
  });
  for (const photo of photos) await storePhoto(as, "gallery", await photo);
  return finishOnboarding(as);
}
