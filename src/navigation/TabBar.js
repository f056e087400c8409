import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Badge from "../components/ui/Badge";
import Icon from "../components/ui/Icon";
import Text from "../components/ui/Text";
import Touchable from "../components/ui/Touchable";
import { createThemedStyles } from "../context/ThemeContext";
import { useApiQuery } from "../hooks/useApiQuery";
import { radius, size, space } from "../theme/sizes";
import { TAB_ROUTES } from "./tabRoutes";

/** The bottom tab bar, or a side rail if `isRail`. */
export default function TabBar({ state, navigation, isRail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const badges = useApiQuery("badges").data;

  function renderTab({ key, name, params }, index) {
    const { icon, badgeKey } = TAB_ROUTES[name];
    const isSelected = index === state.index;
    const color = isSelected ? "amberText" : "muted";
    const count = badges?.[badgeKey];
    const title = t(`tabs.${name}`);
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={isSelected}
        label={count ? `${title}, ${count}` : title}
        onPress={() => navigation.navigate(name, params)}
        style={isRail ? [styles.railTab, isSelected && styles.selectedRailTab] : styles.tab}
      >
        <View>
          <Icon icon={icon} size="lg" color={color} />
          <Badge count={count} style={styles.badge} />
        </View>
        <Text
          variant={isRail ? "body" : "caption"}
          color={color}
          bold={isRail}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {title}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={
        isRail
          ? [styles.rail, { paddingTop: insets.top + space.md }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {state.routes.map(renderTab)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  tab: {
    flex: 1,
    minHeight: size.action,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    paddingTop: space.xs,
  },
  rail: {
    width: size.rail,
    gap: space.xs,
    padding: space.md,
    borderRightWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  railTab: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
  },
  selectedRailTab: { backgroundColor: colors.amberTint },
  badge: { position: "absolute", top: -space.sm, left: space.md },
}));
