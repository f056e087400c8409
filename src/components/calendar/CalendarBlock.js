import { View } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { iconSize, radius, size, space } from "../../theme/sizes";
import Avatar from "../ui/Avatar";
import Icon from "../ui/Icon";
import { BanIcon, HourglassIcon, PlusIcon, RepeatIcon } from "../ui/icons";

const KIND_ICONS = { rule: RepeatIcon, extra: PlusIcon, request: HourglassIcon, blocked: BanIcon };
const KIND_COLORS = { rule: "teal", extra: "teal", request: "amberText", blocked: "alert" };

/** One block of the week grid. Each `kind` has its own icon and border, not only its own color. */
export default function CalendarBlock({ kind, partner, top, height }) {
  const styles = useStyles();
  function renderContent() {
    if (height < iconSize.sm) return null;
    if (kind === "meeting")
      return <Avatar person={partner} diameter={Math.min(size.smallAvatar, height - space.xs)} />;
    return <Icon icon={KIND_ICONS[kind]} size="sm" color={KIND_COLORS[kind]} />;
  }

  return <View style={[styles.block, styles[kind], { top, height }]}>{renderContent()}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    position: "absolute",
    left: space.xxs,
    right: space.xxs,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.small,
    borderWidth: size.border,
  },
  rule: {
    justifyContent: "flex-start",
    paddingTop: space.xs,
    borderColor: colors.tealLine,
    backgroundColor: colors.tealTint,
  },
  extra: { borderStyle: "dashed", borderColor: colors.teal, backgroundColor: colors.page },
  request: {
    borderStyle: "dashed",
    borderColor: colors.amberText,
    backgroundColor: colors.amberTint,
  },
  meeting: { borderColor: colors.amber, backgroundColor: colors.amber },
  blocked: { borderColor: colors.alertLine, backgroundColor: colors.alertTint },
}));
