import Column from "../ui/Column";
import Text from "../ui/Text";

export default function Statistic({ value, label }) {
  return (
    <Column align="center" accessible>
      <Text variant="lead">{value}</Text>
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Column>
  );
}
