import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormatters } from "../../hooks/useFormatters";
import { hasSkill } from "../../utils/matching";
import Chip from "../ui/Chip";
import ChipList from "../ui/ChipList";
import Section from "../ui/Section";
import { CATEGORY_ICONS } from "./skillAppearance";

const MAX_PER_CATEGORY = 2;
const SUGGESTION_COUNT = 12;

/** Popular skills from several categories that are not yet in the user's profile. */
export default function SkillSuggestions({ onSelect }) {
  const { t } = useTranslation();
  const { formatSkill } = useFormatters();
  const { offers, wants } = useCurrentUser().skills;
  const popularSkills = useApiQuery("skills").data?.items ?? [];

  const candidates = popularSkills.filter((skill) => !hasSkill([...offers, ...wants], skill));
  const getRankInCategory = (skill) =>
    candidates.filter(({ category }) => category === skill.category).indexOf(skill);
  const suggestions = candidates
    .filter((skill) => getRankInCategory(skill) < MAX_PER_CATEGORY)
    .slice(0, SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <Section title={t("skills.popular")} gap="xs">
      <ChipList>
        {suggestions.map((skill) => (
          <Chip
            key={skill.id}
            icon={CATEGORY_ICONS[skill.category]}
            label={formatSkill(skill)}
            onPress={() => onSelect(skill)}
          />
        ))}
      </ChipList>
    </Section>
  );
}
