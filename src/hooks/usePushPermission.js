import { useQuery } from "@tanstack/react-query";
import { queryClient } from "../api/queryClient";
import { useServices } from "../context/ServicesContext";

const QUERY_KEY = ["pushPermission"];

/** `permission` is "granted", "denied", "undetermined", or undefined while loading. */
export function usePushPermission() {
  const { push } = useServices();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: push.getPermission,
    staleTime: 0,
  });

  async function requestPermission() {
    queryClient.setQueryData(QUERY_KEY, await push.requestPermission());
  }

  return { permission, requestPermission };
}
