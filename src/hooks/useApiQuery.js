import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { callApi } from "../api/client";

/** Queries a GET endpoint. `options` are passed to useQuery. */
export function useApiQuery(endpointName, input = {}, options = {}) {
  return useQuery({
    queryKey: [endpointName, input],
    queryFn: () => callApi(endpointName, input),
    ...options,
  });
}

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/** Queries a cursor-paginated endpoint. `data` is the array of all loaded items. */
export function usePagedQuery(endpointName, input = {}, options = {}) {
  return useInfiniteQuery({
    queryKey: [endpointName, input],
    queryFn: ({ pageParam }) => callApi(endpointName, { ...input, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    ...options,
  });
}
