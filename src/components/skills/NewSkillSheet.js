import { api, CATEGORIES, LIMITS } from "@twonoons/common";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useZodForm } from "../../hooks/useZodForm";
import ChoiceField from "../ui/ChoiceField";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";

/** Adds a skill to the catalogue and closes with it. */
export default function NewSkillSheet({ name }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const form = useZodForm(api.addSkill.input, { name, category: undefined });
  const category = useWatch({ control: form.control, name: "category" });
  const addSkill = useApiMutation("addSkill", { inlineError: true, onSuccess: closeSheet });
  const options = CATEGORIES.map((value) => ({ value, label: t(`skills.categories.${value}`) }));

  return (
    <FormSheet
      title={t("skills.newTitle")}
      mutation={addSkill}
      canSubmit={category !== undefined}
      submitLabel={category ? t("common.continue") : t("skills.chooseCategory")}
      onSubmit={form.handleSubmit(addSkill.mutate)}
    >
      <FormField form={form} name="name" label={t("skills.name")} limit={LIMITS.skillName} />
      <ChoiceField
        label={t("skills.category")}
        options={options}
        value={category}
        onChange={(value) => form.setValue("category", value)}
      />
    </FormSheet>
  );
}
