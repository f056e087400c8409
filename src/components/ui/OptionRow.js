import Icon from "./Icon";
import { CircleCheckIcon, CircleIcon } from "./icons";
import ListRow from "./ListRow";

/** A list row with a selection indicator. `role` is "radio" or "checkbox". */
export default function OptionRow({ role = "radio", selected, ...props }) {
  const indicator = (
    <Icon
      icon={selected ? CircleCheckIcon : CircleIcon}
      size="lg"
      color={selected ? "amberText" : "outline"}
    />
  );
  return <ListRow role={role} aria-checked={selected} trailing={indicator} {...props} />;
}
