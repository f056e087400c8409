/** Joins the truthy `parts` with a middle dot. */
export const joinWithDots = (...parts) => parts.filter(Boolean).join(" · ");

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Shortens `text` to `maxLength` code points, at a word boundary if there is one. */
export function truncateText(text, maxLength) {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) return text;
  const spaceIndex = codePoints.lastIndexOf(" ", maxLength);
  if (spaceIndex > 0) return codePoints.slice(0, spaceIndex).join("");
  return `${codePoints.slice(0, maxLength - 1).join("")}…`;
}

/** Removes case, diacritics, whitespace and punctuation from `text`. */
export const normalizeForSearch = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f\s'’.-]/g, "")
    .toLowerCase();

/** Returns true if the first letter of `text` belongs to a right-to-left script. */
export const isRightToLeft = (text) => /^[^\p{L}]*[\u0590-\u08ff\ufb1d-\ufefc]/u.test(text);
