import { diffArrays } from "diff/lib/diff/array.js";

// Thai, Lao, Burmese, Khmer, Japanese and Chinese use no spaces, so each character is a token.
const UNSPACED_RANGES = "\\u0e00-\\u109f\\u1780-\\u17ff\\u3040-\\u9fff";
const WORD_PATTERN = `(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{M}\\p{N}'’])+`;
const TOKEN_PATTERN = new RegExp(`${WORD_PATTERN}|\\s+|.\\p{M}*`, "gu");

const tokenizeText = (text) => text.normalize().match(TOKEN_PATTERN) ?? [];

/** Returns the diff from `original` to `corrected` as `{ text, added, removed }` segments. */
export const diffCorrection = (original, corrected) =>
  diffArrays(tokenizeText(original), tokenizeText(corrected)).map(({ value, added, removed }) => ({
    text: value.join(""),
    added,
    removed,
  }));
