import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const useHydration = create(() => ({ pendingCount: 0 }));
const signOutListeners = new Set();

const changePendingCount = (delta) =>
  useHydration.setState(({ pendingCount }) => ({ pendingCount: pendingCount + delta }));

export const useStoresHydrated = () => useHydration(({ pendingCount }) => pendingCount === 0);

export const addSignOutListener = (listener) => signOutListeners.add(listener);
export const runSignOutListeners = () =>
  Promise.all([...signOutListeners].map((listener) => listener()));

/** Creates a zustand store that is persisted in AsyncStorage under `name`. */
export function createPersistentStore(name, initialState, onHydrated) {
  return create(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage() {
        changePendingCount(1);
        return (state) => {
          onHydrated?.(state ?? initialState);
          changePendingCount(-1);
        };
      },
    }),
  );
}

/** Creates a persistent store that resets to `initialState` at sign-out. */
export function createUserStore(name, initialState) {
  const store = createPersistentStore(name, initialState);
  addSignOutListener(() => store.setState(initialState, true));
  return store;
}
