import ErrorState from "./ErrorState";
import Skeleton from "./Skeleton";

/**
 * Renders `children(data)` once `query` has data, cached or fresh, and otherwise its loading or
 * error state. A 404 also replaces cached data, which the user may no longer be allowed to see.
 */
export default function QueryView({ query, skeleton = <Skeleton />, children }) {
  if (query.data !== undefined && query.error?.status !== 404) return children(query.data);
  if (query.error)
    return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  return skeleton;
}
