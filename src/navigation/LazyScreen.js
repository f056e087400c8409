import { useQuery } from "@tanstack/react-query";
import { queryClient } from "../api/queryClient";
import PageSkeleton from "../components/ui/PageSkeleton";
import QueryView from "../components/ui/QueryView";
import Screen from "../components/ui/Screen";

const SCREENS_QUERY = {
  queryKey: ["lazyScreens"],
  queryFn: async () => (await import("./lazyScreens")).LAZY_SCREENS,
  staleTime: "static",
};

export const preloadLazyScreens = () => queryClient.prefetchQuery(SCREENS_QUERY);

/** Renders the screen that lazyScreens.js lists under the name of the route. */
export default function LazyScreen(props) {
  const query = useQuery(SCREENS_QUERY);
  const ScreenComponent = query.data?.[props.route.name];
  if (ScreenComponent) return <ScreenComponent {...props} />;
  return (
    <Screen>
      <QueryView query={query} skeleton={<PageSkeleton />} />
    </Screen>
  );
}
