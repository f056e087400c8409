import { SheetContext } from "../../context/SheetContext";
import { hideSheet, removeSheets, useSheets } from "../../store/sheets";

/** Renders the sheet at `index` of the stack. iOS requires each modal to nest in the previous one. */
export default function SheetHost({ index = 0 }) {
  const sheet = useSheets(({ stack }) => stack[index]);
  const hasNextSheet = useSheets(({ stack }) => stack.length > index + 1);
  if (!sheet) return null;

  const { id, Content, props, isOpen } = sheet;
  const context = {
    isOpen,
    closeSheet: (result) => hideSheet(id, result),
    handleHidden: () => removeSheets(id),
    nextSheet: hasNextSheet && <SheetHost index={index + 1} />,
  };
  return (
    <SheetContext key={id} value={context}>
      <Content {...props} />
    </SheetContext>
  );
}
