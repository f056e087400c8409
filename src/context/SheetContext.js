import { createContext, useContext } from "react";

export const SheetContext = createContext(null);

/** Returns `closeSheet(result)` for the enclosing sheet. `showSheet` resolves with `result`. */
export const useCloseSheet = () => useContext(SheetContext).closeSheet;
