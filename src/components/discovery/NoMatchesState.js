import { useTranslation } from "react-i18next";
import { resetFilters } from "../../store/discovery";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { SearchXIcon } from "../ui/icons";

/** The empty state of the list `listName` ("feed" or "search"). */
export default function NoMatchesState({ listName, onReset }) {
  const { t } = useTranslation();
  function handleReset() {
    resetFilters(listName);
    onReset();
  }

  return (
    <EmptyState icon={SearchXIcon} title={t("filters.empty")} body={t("filters.emptyBody")}>
      <Button title={t("filters.resetSettings")} onPress={handleReset} />
    </EmptyState>
  );
}
