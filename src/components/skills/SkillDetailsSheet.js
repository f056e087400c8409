import { lengthOf, LEVELS, LIMITS } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useFormatters } from "../../hooks/useFormatters";
import FormSheet from "../ui/FormSheet";
import IconTile from "../ui/IconTile";
import OptionRow from "../ui/OptionRow";
import Section from "../ui/Section";
import TextField from "../ui/TextField";
import { CATEGORY_ICONS, SKILL_KIND_TONES } from "./skillAppearance";

/** Saves the level and note of `skill` in the user's list `kind`, adding the skill if it is new. */
export default function SkillDetailsSheet({ kind, skill }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { formatSkill } = useFormatters();
  const skills = useCurrentUser().skills[kind];
  const savedSkill = skills.find(({ id }) => id === skill.id);
  const savedNote = savedSkill?.note ?? "";
  const [level, setLevel] = useState(savedSkill?.level ?? null);
  const [note, setNote] = useState(savedNote);
  const updateProfile = useApiMutation("updateMe", { inlineError: true, onSuccess: closeSheet });
  const isLevelMissing = kind === "offers" && level === null;

  function saveSkill() {
    const entry = { id: skill.id, level, note };
    const nextSkills = savedSkill
      ? skills.map((other) => (other === savedSkill ? entry : other))
      : [...skills, entry];
    updateProfile.mutate({ [kind]: nextSkills });
  }

  /** The level of a wanted skill is optional, so pressing it again clears it. */
  const selectLevel = (value) => setLevel(kind === "wants" && value === level ? null : value);

  return (
    <FormSheet
      title={formatSkill(skill)}
      leading={<IconTile icon={CATEGORY_ICONS[skill.category]} tone={SKILL_KIND_TONES[kind]} />}
      mutation={updateProfile}
      isDirty={note !== savedNote}
      canSubmit={!isLevelMissing && lengthOf(note) <= LIMITS.skillNote}
      submitLabel={isLevelMissing ? t("skills.chooseLevel") : undefined}
      onSubmit={saveSkill}
    >
      <Section title={t(`skills.kinds.${kind}.level`)}>
        {LEVELS.map((value) => (
          <OptionRow
            key={value}
            title={t(`skills.levels.${value}.name`)}
            subtitle={t(`skills.levels.${value}.meaning`)}
            selected={value === level}
            onPress={() => selectLevel(value)}
          />
        ))}
      </Section>
      <TextField
        label={t(`skills.kinds.${kind}.note`)}
        placeholder={t(`skills.kinds.${kind}.noteExample`)}
        value={note}
        onChangeText={setNote}
        limit={LIMITS.skillNote}
        multiline
      />
    </FormSheet>
  );
}
