import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius, size } from "../../theme/sizes";
import ChipList from "../ui/ChipList";
import Photo from "../ui/Photo";
import Touchable from "../ui/Touchable";

export default function PhotoStrip({ photos, onOpenPhoto }) {
  const { t } = useTranslation();
  return (
    <ChipList scrollable>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={t("photos.position", { number: index + 1, total: photos.length })}
          onPress={() => onOpenPhoto(index)}
        >
          <Photo storageKey={photo.storage_key} thumbnail style={styles.thumbnail} />
        </Touchable>
      ))}
    </ChipList>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.thumbnail, height: size.thumbnail, borderRadius: radius.row },
});
