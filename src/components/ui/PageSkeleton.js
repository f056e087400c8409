import Column from "./Column";
import Skeleton from "./Skeleton";

/** A Skeleton inside the screen gutter. */
export default function PageSkeleton(props) {
  return (
    <Column padding="lg" grow>
      <Skeleton {...props} />
    </Column>
  );
}
