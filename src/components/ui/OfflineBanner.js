import { useTranslation } from "react-i18next";
import { isOnline, useConnection } from "../../api/connection";
import { createThemedStyles } from "../../context/ThemeContext";
import { space } from "../../theme/sizes";
import Icon from "./Icon";
import { WifiOffIcon } from "./icons";
import Row from "./Row";
import Text from "./Text";

export default function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = useConnection(isOnline);
  if (isConnected) return null;
  return (
    <Row role="status" justify="center" style={styles.banner}>
      <Icon icon={WifiOffIcon} size="sm" color="amberText" />
      <Text variant="small" color="amberText" bold shrink>
        {t("common.offline")}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.amberTint,
  },
}));
