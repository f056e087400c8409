import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../context/ThemeContext";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useBreakpoints } from "../../hooks/useBreakpoints";
import { useCall } from "../../hooks/useCall";
import { useFormatters } from "../../hooks/useFormatters";
import { showSheet } from "../../store/sheets";
import { radius, size, space } from "../../theme/sizes";
import ThreadSheet from "../messages/ThreadSheet";
import Column from "../ui/Column";
import { askConfirmation } from "../ui/dialogs";
import IconButton from "../ui/IconButton";
import { MessageCircleIcon, MicOffIcon, PhoneOffIcon, SignalLowIcon } from "../ui/icons";
import OverlayLabel from "../ui/OverlayLabel";
import Row from "../ui/Row";
import CallHeader from "./CallHeader";
import MediaButtons from "./MediaButtons";
import PartnerView from "./PartnerView";
import SelfView from "./SelfView";

export default function ActiveCall({ meeting, localMedia, onEnded }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { formatShortName } = useFormatters();
  const { isNarrow } = useBreakpoints();
  const callState = useCall({
    meeting,
    stream: localMedia.stream,
    status: localMedia.status,
    onEnded,
  });
  const { data: conversations } = usePagedQuery("conversations");
  const unreadCount = conversations?.find(
    ({ partner_id }) => partner_id === meeting.partner_id,
  )?.unread_count;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: t("call.leaveTitle"),
      body: t("call.leaveBody"),
      confirmLabel: t("call.hangUp"),
      cancelLabel: t("call.stay"),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <PartnerView partner={meeting.partner} callState={callState} />
      <Column gap="md" padding="md" grow style={styles.overlay}>
        <CallHeader meeting={meeting} />
        <Column gap="sm" align="flex-start" role="status" grow>
          {!callState.partnerStatus.microphone && (
            <OverlayLabel
              icon={MicOffIcon}
              text={t("call.partnerMuted", { name: formatShortName(meeting.partner) })}
            />
          )}
          {callState.hasPoorQuality && <OverlayLabel icon={SignalLowIcon} text={t("call.weak")} />}
        </Column>
        <SelfView localMedia={localMedia} isOverlay style={styles.selfView} />
        <Row gap="md" justify="center" style={styles.controls}>
          <MediaButtons localMedia={localMedia} large={!isNarrow} />
          <IconButton
            icon={MessageCircleIcon}
            variant="overlay"
            large={!isNarrow}
            label={t("call.chat")}
            badge={unreadCount}
            onPress={() =>
              showSheet(ThreadSheet, { partnerId: meeting.partner_id, partner: meeting.partner })
            }
          />
          <IconButton
            icon={PhoneOffIcon}
            variant="danger"
            large={!isNarrow}
            label={t("call.hangUp")}
            onPress={() => onEnded("hang_up")}
          />
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.black },
  overlay: { alignSelf: "center", width: "100%", maxWidth: size.content },
  selfView: {
    alignSelf: "flex-end",
    width: size.thumbnail,
    aspectRatio: 3 / 4,
    borderRadius: radius.row,
    borderWidth: size.thickBorder,
    borderColor: colors.white,
  },
  controls: { paddingVertical: space.md },
}));
