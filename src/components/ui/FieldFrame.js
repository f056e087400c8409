import Column from "./Column";
import Text from "./Text";

/** The label, hint and error message around an input. */
export default function FieldFrame({ label, hint, error, grow, children }) {
  return (
    <Column gap="xs" grow={grow}>
      {Boolean(label) && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text variant="small" color="alert" role="alert">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
