import { MINUTE } from "@twonoons/common";
import { Image } from "expo-image";
import { useEffect, useMemo } from "react";
import { getPhotoUrl } from "../api/photos";
import { queryClient } from "../api/queryClient";
import {
  clearSwipes,
  recordSwipe,
  removeLastSwipe,
  toFilterParams,
  useDiscovery,
} from "../store/discovery";
import { setFavorite } from "../store/favorites";
import { usePagedQuery } from "./useApiQuery";

const NEXT_PAGE_THRESHOLD = 6;
const PREFETCH_COUNT = 4;

/** Returns the feed's `people` that have not been swiped yet, and prefetches what comes next. */
export function useFeedDeck() {
  const filters = useDiscovery((state) => state.feed);
  const swipes = useDiscovery((state) => state.swipes);
  const query = usePagedQuery("feed", toFilterParams(filters), { staleTime: 5 * MINUTE });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;

  const people = useMemo(() => {
    const swipedIds = new Set(swipes.map(({ id }) => id));
    return (data ?? []).filter(({ id }) => !swipedIds.has(id));
  }, [data, swipes]);

  useEffect(() => {
    if (people.length < NEXT_PAGE_THRESHOLD && hasNextPage && !isFetching && !isError)
      fetchNextPage();
  }, [people, hasNextPage, isFetching, isError, fetchNextPage]);

  useEffect(() => {
    const urls = people.slice(0, PREFETCH_COUNT).map((person) => getPhotoUrl(person.cover_key));
    if (urls.length > 0) Image.prefetch(urls);
  }, [people]);

  function swipePerson(person, isFavorite) {
    const addedFavorite = isFavorite && !person.is_favorite;
    if (addedFavorite) setFavorite(person.id, true);
    recordSwipe({ id: person.id, addedFavorite });
  }

  function undoSwipe() {
    const { id, addedFavorite } = swipes.at(-1);
    if (addedFavorite) setFavorite(id, false);
    removeLastSwipe();
  }

  function restartDeck() {
    clearSwipes();
    queryClient.resetQueries({ queryKey: ["feed"] });
  }

  return { query, people, hasSwipes: swipes.length > 0, swipePerson, undoSwipe, restartDeck };
}
