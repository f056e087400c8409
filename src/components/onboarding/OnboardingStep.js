import { useTranslation } from "react-i18next";
import Button from "../ui/Button";
import Column from "../ui/Column";
import InlineError from "../ui/InlineError";
import PageIntro from "../ui/PageIntro";
import ScrollContent from "../ui/ScrollContent";

/** The layout of a step. `missingLabel` disables the pinned button and says what is missing. */
export default function OnboardingStep({
  title,
  body,
  missingLabel,
  submitLabel,
  mutation,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <PageIntro title={title} body={body} />
        {children}
      </ScrollContent>
      <Column gap="sm" padding="lg">
        <InlineError error={mutation?.error} />
        <Button
          title={missingLabel ?? submitLabel ?? t("common.continue")}
          disabled={Boolean(missingLabel)}
          loading={mutation?.isPending}
          onPress={onSubmit}
        />
      </Column>
    </>
  );
}
