import { StyleSheet } from "react-native";
import { size, space } from "../../theme/sizes";
import Column from "./Column";
import IconTile from "./IconTile";
import Text from "./Text";

/** An icon, a title and a sentence, centered above optional buttons in `children`. */
export default function EmptyState({ icon, tone, title, body, children }) {
  return (
    <Column gap="md" padding="xl" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} large />
      <Text variant="title" role="heading" aria-level={2} center>
        {title}
      </Text>
      {Boolean(body) && (
        <Text color="muted" center style={styles.body}>
          {body}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  body: { maxWidth: size.panel + space.xxl, marginBottom: space.xs },
});
