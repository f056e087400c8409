export const hasSkill = (skills, { id }) => skills.some((skill) => skill.id === id);

/** Returns the skills of `person` that `viewer` wants (`learnable`) and offers (`teachable`). */
export function matchSkills(viewer, person) {
  const learnable = person.skills.offers.filter((skill) => hasSkill(viewer.skills.wants, skill));
  const teachable = person.skills.wants.filter((skill) => hasSkill(viewer.skills.offers, skill));
  return { learnable, teachable, canSwap: learnable.length > 0 && teachable.length > 0 };
}

/** Returns every skill of `host` once, ordered by how well it matches `viewer`. */
export function rankTopics(viewer, host) {
  const { learnable, teachable } = matchSkills(viewer, host);
  const { offers, wants } = host.skills;
  const groups =
    learnable.length > 0 ? [learnable, offers, teachable, wants] : [teachable, offers, wants];
  return groups.flat().filter((skill, index, skills) => !hasSkill(skills.slice(0, index), skill));
}

/** Returns the skills that `viewer` can teach in exchange for `topic`. */
export function listSwapSkills(viewer, host, topic) {
  if (!topic || !hasSkill(host.skills.offers, topic)) return [];
  return matchSkills(viewer, host).teachable.filter((skill) => skill.id !== topic.id);
}
