import { createUserStore } from "./persistence";

const MAX_RESTORED_SWIPE_COUNT = 300;

/** Filters for Feed and Search, and the `{ id, addedFavorite }` of each swiped feed card. */
export const useDiscovery = createUserStore("discovery", { feed: {}, search: {}, swipes: [] });

export const clearSwipes = () => useDiscovery.setState({ swipes: [] });

export const recordSwipe = (swipe) =>
  useDiscovery.setState(({ swipes }) => ({ swipes: [...swipes, swipe] }));

export const removeLastSwipe = () =>
  useDiscovery.setState(({ swipes }) => ({ swipes: swipes.slice(0, -1) }));

/** `listName` is "feed" or "search". */
function replaceFilters(listName, filters) {
  useDiscovery.setState({ [listName]: filters });
  if (listName === "feed") clearSwipes();
}

export const resetFilters = (listName) => replaceFilters(listName, {});

/** Sets the filter `name` of a list. A falsy `value` removes the filter. */
export function setFilter(listName, name, value) {
  const filters = { ...useDiscovery.getState()[listName], [name]: value };
  if (!value) delete filters[name];
  replaceFilters(listName, filters);
}

/** Converts stored filters, which hold the whole `skill` for display, to API parameters. */
export const toFilterParams = ({ skill, ...filters }) => ({ ...filters, skill_id: skill?.id });

// Restoring a deep feed position would require fetching every page before it.
useDiscovery.persist.onFinishHydration(({ swipes }) => {
  if (swipes.length > MAX_RESTORED_SWIPE_COUNT) clearSwipes();
});
