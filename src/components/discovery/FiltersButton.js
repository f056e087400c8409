import { useTranslation } from "react-i18next";
import { useDiscovery } from "../../store/discovery";
import { showSheet } from "../../store/sheets";
import IconButton from "../ui/IconButton";
import { SlidersHorizontalIcon } from "../ui/icons";
import FiltersSheet from "./FiltersSheet";

/** Opens the filters of `listName` ("feed" or "search"), and shows how many are active. */
export default function FiltersButton({ listName }) {
  const { t } = useTranslation();
  const activeCount = useDiscovery((state) => Object.keys(state[listName]).length);
  return (
    <IconButton
      icon={SlidersHorizontalIcon}
      label={t(`filters.titles.${listName}`)}
      badge={activeCount}
      onPress={() => showSheet(FiltersSheet, { listName })}
    />
  );
}
