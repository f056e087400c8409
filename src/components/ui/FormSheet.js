import { useTranslation } from "react-i18next";
import Button from "./Button";
import { confirmDiscard } from "./dialogs";
import InlineError from "./InlineError";
import Sheet from "./Sheet";

/**
 * A Sheet with a submit button and the error of `mutation`. If `isDirty`, it asks before closing.
 * `secondaryAction` is rendered below the submit button.
 */
export default function FormSheet({
  mutation,
  submitLabel,
  submitVariant,
  onSubmit,
  canSubmit = true,
  isDirty,
  secondaryAction,
  ...props
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <InlineError error={mutation.error} />
      <Button
        title={submitLabel ?? t("common.save")}
        variant={submitVariant}
        disabled={!canSubmit}
        loading={mutation.isPending}
        onPress={onSubmit}
      />
      {secondaryAction}
    </>
  );
  return <Sheet footer={footer} confirmDismiss={isDirty ? confirmDiscard : undefined} {...props} />;
}
