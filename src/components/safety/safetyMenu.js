import { sendMutation } from "../../api/mutations";
import { removeCachedPerson } from "../../api/peopleCache";
import { i18n } from "../../locales/i18n";
import { showSheet } from "../../store/sheets";
import { showToast } from "../../store/toasts";
import { askConfirmation } from "../ui/dialogs";
import { BanIcon, FlagIcon } from "../ui/icons";
import ReportSheet from "./ReportSheet";

async function confirmBlock({ personId, name, onBlocked }) {
  const wasBlocked = await askConfirmation({
    title: i18n.t("safety.blockTitle", { name }),
    body: i18n.t("safety.blockBody"),
    confirmLabel: i18n.t("safety.block"),
    onConfirm: () => sendMutation("block", { id: personId }),
  });
  if (!wasBlocked) return;
  removeCachedPerson(personId);
  showToast({ title: i18n.t("safety.blocked", { name }) });
  onBlocked?.();
}

/** Returns Report and Block items for showMenu. `reportTarget` defaults to the profile. */
export function createSafetyMenuItems({
  personId,
  name,
  onBlocked,
  reportTarget = { about: "profile", id: personId },
}) {
  return [
    {
      icon: FlagIcon,
      title: i18n.t("safety.report"),
      onPress: () => showSheet(ReportSheet, reportTarget),
    },
    {
      icon: BanIcon,
      tone: "alert",
      title: i18n.t("safety.block"),
      onPress: () => confirmBlock({ personId, name, onBlocked }),
    },
  ];
}
