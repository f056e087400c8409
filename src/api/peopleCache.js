import { callApi } from "./client";
import { createQueryFilter, queryClient } from "./queryClient";

const PEOPLE_LIST_FILTER = createQueryFilter(["feed", "search", "favorites"]);

function updateListItems(transformItems) {
  queryClient.setQueriesData(
    PEOPLE_LIST_FILTER,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: transformItems(page.items) })),
      },
  );
}

/** Merges `changes` into every cached copy of the person `id`, without reordering any list. */
export function updateCachedPerson(id, changes) {
  updateListItems((people) =>
    people.map((person) => (person.id === id ? { ...person, ...changes } : person)),
  );
  queryClient.setQueryData(["profile", { id }], (profile) => profile && { ...profile, ...changes });
}

export function removeCachedPerson(id) {
  updateListItems((people) => people.filter((person) => person.id !== id));
}

export async function refreshCachedRating(id) {
  const { rating_avg, rating_count } = await callApi("profile", { id });
  updateCachedPerson(id, { rating_avg, rating_count });
}
