import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { space } from "../../theme/sizes";
import ToastCard from "./ToastCard";

// The library keeps a hidden toast mounted, where it would stay focusable.
const TOAST_CONFIG = { card: ({ isVisible, props }) => isVisible && <ToastCard {...props} /> };

/** Displays toasts. If several hosts are mounted, the most recently mounted one is used. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="card" config={TOAST_CONFIG} topOffset={insets.top + space.sm} />;
}
