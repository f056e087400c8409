import { i18n } from "../../locales/i18n";
import { showSheet } from "../../store/sheets";
import { showErrorToast } from "../../store/toasts";
import ConfirmSheet from "./ConfirmSheet";
import MenuSheet from "./MenuSheet";

/** Shows the truthy `items`, each `{ icon, title, onPress }`, and runs the selected one. */
export async function showMenu(title, items) {
  const selectedItem = await showSheet(MenuSheet, { title, items: items.filter(Boolean) });
  try {
    await selectedItem?.onPress();
  } catch (error) {
    showErrorToast(error);
  }
}

/** Resolves to true if the user confirms. `props` are those of ConfirmSheet. */
export const askConfirmation = (props) =>
  showSheet(ConfirmSheet, { ...props, confirmDiscardReason: confirmDiscard });

export const confirmDiscard = () =>
  askConfirmation({
    title: i18n.t("common.discardTitle"),
    body: i18n.t("common.discardBody"),
    confirmLabel: i18n.t("common.discard"),
    cancelLabel: i18n.t("common.keepEditing"),
  });
