export const nameOf = (t, person) => person.display_name ?? t(`nameless.${person.status}`);

export const skillNameIn = (language, skill) => skill.names[language] ?? skill.name;

/** The topic of a request or meeting, or both topics of a swap. */
export function topicOf(t, language, { skill, swap_skill }) {
  const names = [skill, swap_skill].filter(Boolean).map((topic) => skillNameIn(language, topic));
  return names.join(" ⇄ ") || t("plainTopic");
}

export const meetingTitle = (t, language, booking) =>
  t("meetingTitle", { topic: topicOf(t, language, booking), name: nameOf(t, booking.partner) });
