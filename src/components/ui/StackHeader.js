import BackButton from "./BackButton";
import HeaderBar from "./HeaderBar";
import Text from "./Text";

/** A header with a back button, a `title` and optional action buttons in `children`. */
export default function StackHeader({ title, children }) {
  return (
    <HeaderBar>
      <BackButton />
      <Text variant="lead" role="heading" numberOfLines={1} grow>
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}
