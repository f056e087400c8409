import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { joinWithDots } from "../../utils/text";
import ListRow from "../ui/ListRow";
import { CATEGORY_ICONS, SKILL_KIND_TONES } from "./skillAppearance";

export default function SkillRow({ kind, skill, ...props }) {
  const { t } = useTranslation();
  const { formatSkill } = useFormatters();
  const levelName = skill.level && t(`skills.levels.${skill.level}.name`);
  return (
    <ListRow
      icon={CATEGORY_ICONS[skill.category]}
      tone={SKILL_KIND_TONES[kind]}
      title={formatSkill(skill)}
      subtitle={joinWithDots(levelName, skill.note)}
      {...props}
    />
  );
}
