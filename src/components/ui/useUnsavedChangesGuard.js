import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { warnBeforeUnload } from "../../services/system";
import { confirmDiscard } from "./dialogs";

/** Asks for confirmation before the user leaves the screen while `isDirty`. */
export function useUnsavedChangesGuard(isDirty) {
  const navigation = useNavigation();
  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => (isDirty ? warnBeforeUnload() : undefined), [isDirty]);
}
