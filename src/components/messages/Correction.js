import { useTranslation } from "react-i18next";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import { SpellCheckIcon } from "../ui/icons";
import Row from "../ui/Row";
import Text from "../ui/Text";
import CorrectionText from "./CorrectionText";

/** A labelled diff. Screen readers get both texts in full, since they do not announce styling. */
export default function Correction({ original, corrected }) {
  const { t } = useTranslation();
  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={t("messages.correctionLabel", { original, corrected })}
    >
      <Row gap="xs">
        <Icon icon={SpellCheckIcon} size="sm" color="teal" />
        <Text variant="label" color="teal">
          {t("messages.correction")}
        </Text>
      </Row>
      <CorrectionText original={original} corrected={corrected} />
    </Column>
  );
}
