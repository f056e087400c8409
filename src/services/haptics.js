import * as Haptics from "expo-haptics";

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Plays the effect `name`. The rejection from a device without haptics is ignored. */
export function playHaptic(name) {
  EFFECTS[name]().catch(() => {});
}
