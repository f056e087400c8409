import { MINUTE } from "@twonoons/common";
import { createUserStore } from "./persistence";

const REJOIN_TIMEOUT = 2 * MINUTE;

/** The user's progress on this device, including the prompts that were already shown. */
export const useProgress = createUserStore("progress", {
  onboardingStepIndex: 0,
  promptedTimeZone: null,
  hasSeenPushPrimer: false,
  hasSeenMilestone: false,
  activeCall: null,
});

/** Returns the call that is running or was interrupted within REJOIN_TIMEOUT, or null. */
export function getActiveCall() {
  const { activeCall } = useProgress.getState();
  return activeCall && Date.now() - activeCall.savedAt < REJOIN_TIMEOUT ? activeCall : null;
}
