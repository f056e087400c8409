import { useCloseSheet } from "../../context/SheetContext";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/** Closes with the selected element of `items`. See `showMenu`. */
export default function MenuSheet({ title, items }) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title}>
      {items.map((item) => (
        <ListRow
          key={item.title}
          icon={item.icon}
          tone={item.tone ?? "neutral"}
          title={item.title}
          subtitle={item.subtitle}
          trailing={null}
          onPress={() => closeSheet(item)}
        />
      ))}
    </Sheet>
  );
}
