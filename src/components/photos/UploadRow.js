import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { createThemedStyles } from "../../context/ThemeContext";
import { useFormatters } from "../../hooks/useFormatters";
import { radius, size } from "../../theme/sizes";
import Card from "../ui/Card";
import Column from "../ui/Column";
import IconButton from "../ui/IconButton";
import { RotateCwIcon, XIcon } from "../ui/icons";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import Text from "../ui/Text";

export default function UploadRow({ upload, onRetry, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatError } = useFormatters();
  return (
    <Card>
      <Row gap="md">
        <Image source={upload.asset.uri} accessibilityLabel="" style={styles.preview} />
        {upload.error ? (
          <>
            <Text variant="small" color="alert" role="alert" grow>
              {formatError(upload.error)}
            </Text>
            <IconButton icon={RotateCwIcon} label={t("common.retry")} onPress={onRetry} />
            <IconButton icon={XIcon} label={t("common.discard")} onPress={onRemove} />
          </>
        ) : (
          <Column gap="sm" grow>
            <Text variant="small" color="muted">
              {t("photos.uploading", { percent: Math.round(upload.progress * 100) })}
            </Text>
            <Row>
              <ProgressBar fraction={upload.progress} />
            </Row>
          </Column>
        )}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    width: size.button,
    height: size.button,
    borderRadius: radius.small,
    backgroundColor: colors.inset,
  },
}));
