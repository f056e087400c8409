import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { api } from "@twonoons/common";
import { CACHE_MAX_AGE, queryClient } from "./queryClient";

// AsyncStorage on Android cannot read a value over 2 MB, so the persisted cache is bounded.
const MAX_QUERY_COUNT = 60;
const MAX_PAGE_COUNT = 3;
const MAX_MESSAGE_COUNT = 60;
const EXCLUDED_QUERIES = ["search", "skills", "freeSlots", "clockOf"];
const PRIORITY_QUERIES = ["me", "feed", "meetings", "requests", "conversations"];

function truncateData([endpointName], data) {
  if (endpointName === "messages") return { items: data.items.slice(-MAX_MESSAGE_COUNT) };
  if (!data.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

const getPriority = ({ queryKey, state }) =>
  state.dataUpdatedAt + (PRIORITY_QUERIES.includes(queryKey[0]) ? CACHE_MAX_AGE : 0);

function serializeCache(persistedClient) {
  const queries = [...persistedClient.clientState.queries]
    .sort((a, b) => getPriority(b) - getPriority(a))
    .slice(0, MAX_QUERY_COUNT)
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: truncateData(query.queryKey, state.data),
        status: "success",
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "cache",
    serialize: serializeCache,
  }),
  maxAge: CACHE_MAX_AGE,
  // Increment when a response schema changes, to discard cached responses of the old shape.
  buster: "1",
  dehydrateOptions: {
    // Includes queries whose last refetch failed: an offline start needs their data.
    shouldDehydrateQuery: ({ queryKey: [name], state }) =>
      state.data !== undefined && name in api && !EXCLUDED_QUERIES.includes(name),
  },
};

export function clearQueryCache() {
  queryClient.clear();
  return persistOptions.persister.removeClient();
}
