import Column from "./Column";
import Row from "./Row";
import Text from "./Text";

/** A heading above `children`. `action` is rendered at the end of the heading row. */
export default function Section({ title, action, gap = "sm", children }) {
  return (
    <Column gap={gap}>
      <Row>
        <Text variant="label" color="muted" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
