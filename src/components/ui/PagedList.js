import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGuardedMutation } from "../../hooks/useApiMutation";
import { space } from "../../theme/sizes";
import { insertSectionHeaders } from "../../utils/arrays";
import Button from "./Button";
import QueryView from "./QueryView";
import ScrollContent from "./ScrollContent";
import Section from "./Section";
import Spinner from "./Spinner";

const getItemId = (item) => item.id;
const getItemType = (item) => (item.sectionTitle ? "header" : "item");
// Keeps the list at the top when new items are inserted there.
const KEEP_OFFSET = { disabled: true };

/**
 * A virtualized list for a usePagedQuery result, with loading, error and `empty` states.
 * `getSectionTitle(item)` groups consecutive items under headings.
 */
export default function PagedList({
  query,
  renderItem,
  getSectionTitle,
  keyExtractor = getItemId,
  header,
  empty,
  skeleton,
}) {
  const { t } = useTranslation();
  const refresh = useGuardedMutation(() => query.refetch({ throwOnError: true }));
  const items = query.data ?? [];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  function renderRow({ item }) {
    if (item.sectionTitle)
      return (
        <View style={styles.sectionHeader}>
          <Section title={item.sectionTitle} />
        </View>
      );
    return <View style={styles.item}>{renderItem(item)}</View>;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <Spinner />;
    if (!query.isFetchNextPageError) return null;
    return <Button title={t("common.retry")} variant="secondary" onPress={loadNextPage} />;
  }

  if (items.length === 0) {
    return (
      <ScrollContent gap="md">
        {header}
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      </ScrollContent>
    );
  }

  return (
    <FlashList
      data={getSectionTitle ? insertSectionHeaders(items, getSectionTitle) : items}
      renderItem={renderRow}
      keyExtractor={keyExtractor}
      getItemType={getItemType}
      maintainVisibleContentPosition={KEEP_OFFSET}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={() => refresh.mutate()}
      refreshing={refresh.isPending}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  item: { paddingBottom: space.md },
  sectionHeader: { paddingTop: space.xs, paddingBottom: space.sm },
});
