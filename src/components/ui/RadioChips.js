import Chip from "./Chip";
import ChipList from "./ChipList";

/** A single choice among `options`, each `{ value, label, icon }`. */
export default function RadioChips({ label, options, value, onChange, scrollable }) {
  return (
    <ChipList role="radiogroup" aria-label={label} scrollable={scrollable}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipList>
  );
}
