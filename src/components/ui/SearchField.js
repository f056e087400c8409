import { LIMITS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import Icon from "./Icon";
import IconButton from "./IconButton";
import { SearchIcon, XIcon } from "./icons";
import TextField from "./TextField";

export default function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={XIcon}
      variant="plain"
      label={t("common.clear")}
      onPress={() => onChangeText("")}
    />
  );
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={LIMITS.searchText}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={SearchIcon} color="muted" />}
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}
