import Column from "./Column";
import Text from "./Text";

/** A display title with one explanatory sentence. */
export default function PageIntro({ title, body, center }) {
  return (
    <Column gap="xs">
      <Text variant="display" role="heading" center={center}>
        {title}
      </Text>
      <Text color="muted" center={center}>
        {body}
      </Text>
    </Column>
  );
}
