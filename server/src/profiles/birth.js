import { ageIn, LIMITS, Refusal } from "@twonoons/common";

/** The birth columns after a change, or a refusal that says why it is not allowed. */
export function changeBirth({ now, settings }, before, changes) {
  const year = now.getUTCFullYear();
  const birth_year = changes.birth_year ?? before.birth_year;
  const isNewYear = birth_year !== before.birth_year;
  const keptConfirmation = isNewYear || !before.onboarded ? null : before.birthday_confirmed_in;
  const after = {
    birth_year,
    birthday_confirmed_in: changes.birthday_passed ? year : keptConfirmation,
  };

  const turning = year - birth_year;
  if (turning < 0 || turning > LIMITS.oldestAge) throw new Refusal("unlikely_birth_year");
  if (turning < LIMITS.minimumAge) throw new Refusal("too_young");
  if (ageIn(year, after) < LIMITS.minimumAge) throw new Refusal("birthday_needed");

  if (before.onboarded && isNewYear) {
    // A minor may not pick the year that gives 18 either: confirming the birthday would cross it.
    const crosses =
      ageIn(year, before) < LIMITS.adultAge
        ? turning >= LIMITS.adultAge
        : ageIn(year, after) < LIMITS.adultAge;
    if (crosses) throw new Refusal("age_group_locked", { contact: settings.CONTACT_EMAIL });
  }
  return after;
}
