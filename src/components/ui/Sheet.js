import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, Pressable, ScrollView } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetContext } from "../../context/SheetContext";
import { createThemedStyles } from "../../context/ThemeContext";
import { useBreakpoints } from "../../hooks/useBreakpoints";
import { space } from "../../theme/sizes";
import Column from "./Column";
import IconButton from "./IconButton";
import { XIcon } from "./icons";
import Row from "./Row";
import SheetPanel from "./SheetPanel";
import Text from "./Text";
import ToastHost from "./ToastHost";

const ANIMATION_DURATION = 200;

/**
 * A bottom sheet, or a dialog in a wide window. Open it with `showSheet`.
 *
 * `tall` gives it a fixed height. With `scrollable` false, `children` manage their own scrolling.
 * `confirmDismiss()` may resolve to false to keep the sheet open.
 */
export default function Sheet({
  title,
  subtitle,
  leading,
  footer,
  tall,
  scrollable = true,
  confirmDismiss,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isOpen, closeSheet, handleHidden, nextSheet } = useContext(SheetContext);
  const { isWide } = useBreakpoints();
  const duration = useReducedMotion() ? 1 : ANIMATION_DURATION;

  // On iOS, onModalHide fires while the view controller is still presented. A sheet or system
  // picker opened at that point would fail to appear.
  const hiddenListener =
    Platform.OS === "ios" ? { onDismiss: handleHidden } : { onModalHide: handleHidden };

  async function dismissSheet() {
    if (!confirmDismiss || (await confirmDismiss())) closeSheet();
  }

  const header = (
    <Row gap="md" style={styles.header}>
      {leading}
      <Column grow>
        <Text variant="lead" role="heading" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton icon={XIcon} label={t("common.close")} onPress={dismissSheet} />
    </Row>
  );

  return (
    <Modal
      isVisible={isOpen}
      {...hiddenListener}
      onBackButtonPress={dismissSheet}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={dismissSheet} style={styles.backdrop} />
      }
      animationIn={isWide ? "fadeIn" : "slideInUp"}
      animationOut={isWide ? "fadeOut" : "slideOutDown"}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      useNativeDriver={Platform.OS !== "web"}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={Boolean(nextSheet)}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isWide && styles.dialogContainer,
          { paddingTop: insets.top + space.xl },
        ]}
      >
        <SheetPanel header={header} tall={tall} isDialog={isWide} onDismiss={dismissSheet}>
          {scrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </SheetPanel>
      </KeyboardAvoidingView>
      {/* A native modal covers the root view, so toasts and further sheets render inside it. */}
      <ToastHost />
      {nextSheet}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.black },
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  dialogContainer: { justifyContent: "center" },
  header: { paddingVertical: space.sm },
  body: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footer: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
}));
