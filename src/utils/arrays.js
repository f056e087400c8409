export const toggleItem = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export function moveItem(items, fromIndex, toIndex) {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)];
}

/** Inserts an `{ id, sectionTitle }` row wherever the result of `getTitle(item)` changes. */
export const insertSectionHeaders = (items, getTitle) =>
  items.flatMap((item, index) => {
    const sectionTitle = getTitle(item);
    const startsSection = index === 0 || sectionTitle !== getTitle(items[index - 1]);
    return sectionTitle && startsSection
      ? [{ id: `header:${item.id}`, sectionTitle }, item]
      : [item];
  });
