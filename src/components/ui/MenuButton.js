import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";
import { EllipsisIcon } from "./icons";

/** The IconButton that opens an overflow menu. */
export default function MenuButton(props) {
  const { t } = useTranslation();
  return <IconButton icon={EllipsisIcon} label={t("common.more")} {...props} />;
}
