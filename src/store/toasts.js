import { describeError } from "@twonoons/common";
import Toast from "react-native-toast-message";
import { i18n } from "../locales/i18n";
import { waitForClosingSheets } from "./sheets";

// Lets React unmount a removed sheet, whose own Toast instance would otherwise receive the toast.
const UNMOUNT_DELAY = 50;

/** `variant` is "success", "error" or "info". */
export async function showToast({ variant = "success", title, body, onPress }) {
  await waitForClosingSheets();
  setTimeout(
    () => Toast.show({ type: "card", props: { variant, title, body, onPress } }),
    UNMOUNT_DELAY,
  );
}

export const showErrorToast = (error) =>
  showToast({ variant: "error", title: describeError(i18n.t, error) });
