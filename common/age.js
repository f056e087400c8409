import { LIMITS } from "./limits.js";

/** True in the year that someone turns 13 or 18, when the birthday may be still to come. */
export const isThresholdYear = (birthYear, year) =>
  [LIMITS.minimumAge, LIMITS.adultAge].includes(year - birthYear);

/** The age that the rules count: one less in a threshold year, until the birthday is confirmed. */
export function ageIn(year, { birth_year, birthday_confirmed_in }) {
  const unconfirmed = isThresholdYear(birth_year, year) && birthday_confirmed_in !== year;
  return year - birth_year - (unconfirmed ? 1 : 0);
}
