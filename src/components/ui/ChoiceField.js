import RadioChips from "./RadioChips";
import Section from "./Section";

/** RadioChips under a visible `label`. */
export default function ChoiceField({ label, ...props }) {
  return (
    <Section title={label} gap="xs">
      <RadioChips label={label} {...props} />
    </Section>
  );
}
