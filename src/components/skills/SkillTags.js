import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useBreakpoints } from "../../hooks/useBreakpoints";
import { useFormatters } from "../../hooks/useFormatters";
import { size } from "../../theme/sizes";
import { hasSkill, matchSkills } from "../../utils/matching";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Text from "../ui/Text";
import { SKILL_KIND_TONES } from "./skillAppearance";

/** One line of the `kind` skills of `person`: `isPinned` skills first, then the user's matches. */
export default function SkillTags({ person, kind, small, isPinned = () => false }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { formatSkill } = useFormatters();
  const { isNarrow } = useBreakpoints();
  const { learnable, teachable } = matchSkills(currentUser, person);
  const matches = kind === "offers" ? learnable : teachable;
  const skills = [
    ...new Set([...person.skills[kind].filter(isPinned), ...matches, ...person.skills[kind]]),
  ];
  if (skills.length === 0) return null;

  const visibleCount = isNarrow ? 1 : 2;
  const hiddenCount = skills.length - visibleCount;
  return (
    <Row gap={small ? "xs" : "sm"}>
      <Text variant="label" color="muted" style={styles.label}>
        {t(`skills.kinds.${kind}.title`)}
      </Text>
      {skills.slice(0, visibleCount).map((skill) => (
        <Tag
          key={skill.id}
          label={formatSkill(skill)}
          tone={SKILL_KIND_TONES[kind]}
          selected={hasSkill(matches, skill)}
          small={small}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="small" color="muted" bold>
          {t("skills.more", { number: hiddenCount })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, minWidth: size.action },
});
