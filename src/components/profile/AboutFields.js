import { LIMITS } from "@twonoons/common";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { toggleItem } from "../../utils/arrays";
import Chip from "../ui/Chip";
import ChipList from "../ui/ChipList";
import FieldFrame from "../ui/FieldFrame";
import FormField from "../ui/FormField";
import { PlusIcon, XIcon } from "../ui/icons";
import { useProfilePickers } from "./useProfilePickers";

/** The spoken languages and bio fields of a useProfileForm `form`. */
export default function AboutFields({ form }) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { pickLanguage } = useProfilePickers();
  const {
    field: { value: languages, onChange: setLanguages },
    fieldState,
  } = useController({ control: form.control, name: "languages" });

  async function addLanguage() {
    const code = await pickLanguage();
    if (code && !languages.includes(code)) setLanguages([...languages, code]);
  }

  return (
    <>
      <FieldFrame label={t("profile.languages")} error={fieldState.error?.message}>
        <ChipList>
          {languages.map((code) => (
            <Chip
              key={code}
              icon={XIcon}
              tone="amber"
              label={formatLanguage(code)}
              accessibleName={t("common.remove", { name: formatLanguage(code) })}
              onPress={() => setLanguages(toggleItem(languages, code))}
            />
          ))}
          {languages.length < LIMITS.languages && (
            <Chip icon={PlusIcon} label={t("profile.addLanguage")} onPress={addLanguage} />
          )}
        </ChipList>
      </FieldFrame>
      <FormField
        form={form}
        name="bio"
        label={t("profile.bio")}
        placeholder={t("profile.bioExample")}
        limit={LIMITS.bio}
        multiline
        rows={5}
      />
    </>
  );
}
