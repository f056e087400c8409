import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";
import { createThemedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../theme/sizes";
import IconButton from "../ui/IconButton";
import { EllipsisIcon } from "../ui/icons";
import Photo from "../ui/Photo";
import Row from "../ui/Row";
import Tag from "../ui/Tag";

const COLUMN_COUNT = 3;

/** A drag-sortable grid. Calls `onReorder(photos)` after a drag and `onOpenMenu(index)` on press. */
export default function PhotoGrid({ photos, onReorder, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const renderPhoto = ({ item, index }) => (
    <View style={styles.tile}>
      <Photo storageKey={item.storage_key} thumbnail style={StyleSheet.absoluteFill} />
      <View style={styles.menuButton}>
        <IconButton
          icon={EllipsisIcon}
          variant="overlay"
          label={t("photos.options", { number: index + 1 })}
          onPress={() => onOpenMenu(index)}
        />
      </View>
      {index === 0 && (
        <Row>
          <Tag label={t("photos.cover")} selected small />
        </Row>
      )}
    </View>
  );

  function handleDragEnd({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) onReorder(data);
  }

  return (
    <Sortable.Grid
      data={photos}
      renderItem={renderPhoto}
      columns={COLUMN_COUNT}
      rowGap={space.sm}
      columnGap={space.sm}
      onDragEnd={handleDragEnd}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: 3 / 4,
    justifyContent: "space-between",
    padding: space.xs,
    overflow: "hidden",
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
  menuButton: { alignSelf: "flex-end" },
}));
