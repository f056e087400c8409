import { focusManager, QueryClient } from "@tanstack/react-query";
import { DAY, SECOND } from "@twonoons/common";
import { AppState } from "react-native";

export const CACHE_MAX_AGE = 14 * DAY;

/** Query keys are `[endpointName, input]`. While offline, requests fail instead of pausing. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      staleTime: 30 * SECOND,
      gcTime: CACHE_MAX_AGE,
      retry: (failureCount, error) => failureCount === 0 && error.status >= 500,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));

export const createQueryFilter = (endpointNames) => ({
  predicate: ({ queryKey }) => endpointNames.includes(queryKey[0]),
});

export const invalidateQueries = (endpointNames) =>
  queryClient.invalidateQueries(createQueryFilter(endpointNames));

export const refetchStaleQueries = () =>
  queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
