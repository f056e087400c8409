import { Keyboard } from "react-native";
import { create } from "zustand";
import { addSignOutListener } from "./persistence";

/** `stack` holds the mounted sheets, bottom first. */
export const useSheets = create(() => ({ stack: [] }));

let nextId = 0;

const getStack = () => useSheets.getState().stack;

/** Resolves when no sheet is animating out. iOS cannot present a modal during a dismissal. */
export const waitForClosingSheets = () =>
  Promise.all(
    getStack()
      .filter((sheet) => !sheet.isOpen)
      .map((sheet) => sheet.removal),
  );

/**
 * Mounts `Content`, a component that renders a `Sheet`, unless it is already mounted. Resolves
 * with the result passed to `closeSheet`, after the sheet is removed.
 */
export async function showSheet(Content, props) {
  await waitForClosingSheets();
  const isDuplicate = (sheet) => sheet.Content === Content && sheet.props?.title === props?.title;
  if (getStack().some(isDuplicate)) return undefined;
  Keyboard.dismiss();
  const sheet = { id: nextId++, Content, props, isOpen: true };
  sheet.removal = new Promise((resolve) => {
    sheet.resolve = resolve;
  });
  useSheets.setState({ stack: [...getStack(), sheet] });
  return sheet.removal;
}

/** Starts the exit animation of the sheet `id`. */
export function hideSheet(id, result) {
  useSheets.setState({
    stack: getStack().map((sheet) =>
      sheet.id === id && sheet.isOpen ? { ...sheet, isOpen: false, result } : sheet,
    ),
  });
}

/** Closes the sheets from the top down, because iOS dismisses one modal at a time. */
export async function hideAllSheets() {
  for (const { id, removal } of [...getStack()].reverse()) {
    hideSheet(id);
    await removal;
  }
}

/** Unmounts the sheet `firstId` and all sheets above it. By default, unmounts all sheets. */
export function removeSheets(firstId = 0) {
  const removedSheets = getStack().filter((sheet) => sheet.id >= firstId);
  useSheets.setState({ stack: getStack().filter((sheet) => sheet.id < firstId) });
  for (const sheet of removedSheets) sheet.resolve(sheet.result);
}

addSignOutListener(removeSheets);
