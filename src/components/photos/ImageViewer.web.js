import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { space } from "../../theme/sizes";
import IconButton from "../ui/IconButton";
import { ChevronLeftIcon, ChevronRightIcon } from "../ui/icons";
import Row from "../ui/Row";
import ViewerControls from "./ViewerControls";

export default function ImageViewer({ sources, initialIndex = 0, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [index, setIndex] = useState(initialIndex);
  const label = t("photos.position", { number: index + 1, total: sources.length });

  return (
    <Modal aria-label={label} onRequestClose={onClose}>
      <View style={styles.viewer}>
        <ViewerControls index={index} count={sources.length} onClose={onClose} />
        <Image
          source={sources[index]}
          contentFit="contain"
          accessibilityLabel={label}
          style={styles.image}
        />
        <Row justify="center" gap="xl" style={styles.navigation}>
          <IconButton
            icon={ChevronLeftIcon}
            variant="overlay"
            label={t("photos.previous")}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            icon={ChevronRightIcon}
            variant="overlay"
            label={t("photos.next")}
            disabled={index === sources.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.black },
  image: { flex: 1 },
  navigation: { padding: space.lg },
}));
