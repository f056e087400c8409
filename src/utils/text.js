/** Joins the truthy `parts` with a middle dot. */
export const joinWithDots = (...parts) => parts.filter(Boolean).join(" · ");

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Removes case, diacritics, whitespace and punctuation from `text`. */
export const normalizeForSearch = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f\s'’.-]/g, "")
    .toLowerCase();

/** Returns true if the first letter of `text` belongs to a right-to-left script. */
export const isRightToLeft = (text) => /^[^\p{L}]*[\u0590-\u08ff\ufb1d-\ufefc]/u.test(text);
