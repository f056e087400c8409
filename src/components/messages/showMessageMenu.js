import { setStringAsync } from "expo-clipboard";
import { i18n } from "../../locales/i18n";
import { playHaptic } from "../../services/haptics";
import { showSheet } from "../../store/sheets";
import { showToast } from "../../store/toasts";
import ReportSheet from "../safety/ReportSheet";
import { showMenu } from "../ui/dialogs";
import { CopyIcon, FlagIcon, SpellCheckIcon } from "../ui/icons";
import CorrectionSheet from "./CorrectionSheet";

async function copyText(text) {
  await setStringAsync(text);
  showToast({ title: i18n.t("messages.copied") });
}

export function showMessageMenu({ message, isOwn, canReply }) {
  playHaptic("selection");
  return showMenu(i18n.t("messages.message"), [
    message.body &&
      !isOwn &&
      canReply && {
        icon: SpellCheckIcon,
        tone: "teal",
        title: i18n.t("messages.correct"),
        onPress: () => showSheet(CorrectionSheet, { message }),
      },
    message.body && {
      icon: CopyIcon,
      title: i18n.t("messages.copy"),
      onPress: () => copyText(message.body),
    },
    !isOwn && {
      icon: FlagIcon,
      title: i18n.t("safety.report"),
      onPress: () => showSheet(ReportSheet, { about: "message", id: message.id }),
    },
  ]);
}
