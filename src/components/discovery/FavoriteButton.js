import { useTranslation } from "react-i18next";
import { setFavorite } from "../../store/favorites";
import IconButton from "../ui/IconButton";
import { HeartIcon } from "../ui/icons";

export default function FavoriteButton({ person, variant }) {
  const { t } = useTranslation();
  const { id, is_favorite, display_name: name } = person;
  return (
    <IconButton
      icon={HeartIcon}
      variant={variant}
      color={is_favorite ? "teal" : undefined}
      filled={is_favorite}
      label={is_favorite ? t("favorites.remove", { name }) : t("favorites.add", { name })}
      onPress={() => setFavorite(id, !is_favorite)}
    />
  );
}
