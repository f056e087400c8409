import { LIMITS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { sendMutation } from "../../api/mutations";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useFormatters } from "../../hooks/useFormatters";
import { showSheet } from "../../store/sheets";
import { moveItem, toggleItem } from "../../utils/arrays";
import AddButton from "../ui/AddButton";
import Card from "../ui/Card";
import Column from "../ui/Column";
import { showMenu } from "../ui/dialogs";
import Icon from "../ui/Icon";
import { ArrowDownIcon, ArrowUpIcon, EllipsisIcon, PencilIcon, TrashIcon } from "../ui/icons";
import Notice from "../ui/Notice";
import { SKILL_KIND_TONES } from "./skillAppearance";
import SkillDetailsSheet from "./SkillDetailsSheet";
import SkillPickerSheet from "./SkillPickerSheet";
import SkillRow from "./SkillRow";
import SkillSuggestions from "./SkillSuggestions";

/** Edits the user's skill list `kind` ("offers" or "wants"). Every change is saved immediately. */
export default function SkillListEditor({ kind, showsSuggestions }) {
  const { t } = useTranslation();
  const { formatSkill } = useFormatters();
  const skills = useCurrentUser().skills[kind];
  const saveSkills = (nextSkills) => sendMutation("updateMe", { [kind]: nextSkills });
  const editSkill = (skill) => showSheet(SkillDetailsSheet, { kind, skill });

  async function addSkill() {
    const skill = await showSheet(SkillPickerSheet, {
      title: t(`skills.kinds.${kind}.add`),
      canCreate: true,
    });
    if (skill) editSkill(skill);
  }

  function openSkillMenu(skill, index) {
    showMenu(formatSkill(skill), [
      { icon: PencilIcon, title: t("skills.edit"), onPress: () => editSkill(skill) },
      index > 0 && {
        icon: ArrowUpIcon,
        title: t("skills.moveUp"),
        onPress: () => saveSkills(moveItem(skills, index, index - 1)),
      },
      index < skills.length - 1 && {
        icon: ArrowDownIcon,
        title: t("skills.moveDown"),
        onPress: () => saveSkills(moveItem(skills, index, index + 1)),
      },
      {
        icon: TrashIcon,
        tone: "alert",
        title: t("common.remove", { name: formatSkill(skill) }),
        onPress: () => saveSkills(toggleItem(skills, skill)),
      },
    ]);
  }

  return (
    <Column gap="md">
      {skills.length > 0 && (
        <Card>
          {skills.map((skill, index) => (
            <SkillRow
              key={skill.id}
              kind={kind}
              skill={skill}
              trailing={<Icon icon={EllipsisIcon} />}
              onPress={() => openSkillMenu(skill, index)}
            />
          ))}
        </Card>
      )}
      {skills.length < LIMITS.skills ? (
        <AddButton
          title={t(`skills.kinds.${kind}.add`)}
          tone={SKILL_KIND_TONES[kind]}
          large={skills.length === 0}
          onPress={addSkill}
        />
      ) : (
        <Notice text={t("skills.limit", { limit: LIMITS.skills })} />
      )}
      {showsSuggestions && skills.length < LIMITS.skills && (
        <SkillSuggestions onSelect={editSkill} />
      )}
    </Column>
  );
}
