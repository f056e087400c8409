import { create } from "zustand";

/** `partnerId` identifies the thread on screen, whose message notifications are suppressed. */
export const useActiveThread = create(() => ({ partnerId: null }));
