// Builds the text-search queries that select listings. Their terms are listed beside the
// `listings` table. A part is null where nobody can match it, and undefined where anybody does.
import { LEVELS } from "@twonoons/common";

function anyOf(parts) {
  const possible = parts.filter(Boolean);
  return possible.length > 0 ? `(${possible.join("|")})` : null;
}

const allOf = (parts) => (parts.includes(null) ? null : `(${parts.filter(Boolean).join("&")})`);

const levelMark = (level) => (LEVELS.indexOf(level) > 0 ? `.${LEVELS.indexOf(level) + 1}` : "");

const having = (kind, skills, level) =>
  anyOf(skills.map((skill) => `${kind[0]}${skill}${levelMark(level)}`));

/** The skills of one kind among a listing's own terms. */
const skillsIn = (terms, kind) =>
  terms.filter((term) => term[0] === kind[0] && /^.\d+$/.test(term)).map((term) => term.slice(1));

const matchesWith = (viewer, level) => ({
  offers: having("offers", skillsIn(viewer.terms, "wants"), level),
  wants: having("wants", skillsIn(viewer.terms, "offers"), level),
});

function filtersOf(viewer, filters) {
  const { kind, level, country, language, min_rating } = filters;
  const matches = matchesWith(viewer);
  const parts = [
    viewer.is_minor ? anyOf(["minor", filters.include_adults && "!minor"]) : "!minor",
    country && `c${country}`,
    language && `l${language}`,
    min_rating && `r${min_rating * 10}`,
    filters.takes_bookings && "books",
    filters.can_swap && allOf([matches.offers, matches.wants]),
  ];
  if (filters.skill_id) {
    const kinds = kind ? [kind] : ["offers", "wants"];
    parts.push(anyOf(kinds.map((each) => having(each, viewer.filter_skills, level))));
  } else if (level) {
    parts.push(having(kind ?? "offers", [""], level));
  }
  return parts;
}

/** With no skill named, "offers" means what the viewer wants, and "wants" what they offer. */
const kindAlone = (viewer, { kind, skill_id, level }) =>
  kind && !skill_id ? matchesWith(viewer, level)[kind] : undefined;

/** One query a tier, each without the people of the tiers before it. */
function inTiers(required, tiers) {
  return tiers
    .map((tier, index) => {
      const earlier = anyOf(tiers.slice(0, index));
      return allOf([...required, tier, earlier ? `!${earlier}` : undefined]);
    })
    .filter(Boolean);
}

function byMatch(viewer, filters, required) {
  const { offers, wants } = matchesWith(viewer);
  const tiers = [allOf([offers, wants])];
  if (!filters.can_swap) {
    const only = filters.skill_id ? undefined : filters.kind;
    if (only !== "wants") tiers.push(offers);
    if (only !== "offers") tiers.push(wants);
    if (!only) tiers.push(undefined);
  }
  return inTiers([...required, ...filtersOf(viewer, filters), kindAlone(viewer, filters)], tiers);
}

/** Two-way matches, those who offer what the viewer wants, those who want it, then the rest. */
export const feedTiers = (viewer, filters) => byMatch(viewer, filters, ["!nophoto"]);

/** Every typed word must match: a name or an offered skill, then a wanted skill, then a typo. */
export function searchTiers(viewer, filters) {
  if (!filters.q) return byMatch(viewer, filters, []);
  if (viewer.words.length === 0) return [];
  const { kind, level } = filters;
  const kinds = kind ? [kind] : ["offers", "wants"];
  const withSkill = (among, skills) => among.map((each) => having(each, skills, level));
  const everyWord = (waysOf) => allOf(viewer.words.map((word) => anyOf(waysOf(word))));
  const asTyped = (among) => (word) => [word.name, ...withSkill(among, word.skills)];
  const nearly = (word) => [...word.near_names, ...withSkill(kinds, word.near_skills)];

  // One word needs no "as typed" in its last tier: those people are in the earlier ones.
  const withTypos =
    viewer.words.length === 1 ? nearly : (w) => [...asTyped(kinds)(w), ...nearly(w)];
  const tiers = [asTyped(kinds.slice(0, 1)), asTyped(kinds), withTypos].map(everyWord);
  return inTiers(filtersOf(viewer, filters), [...new Set(tiers)]);
}
