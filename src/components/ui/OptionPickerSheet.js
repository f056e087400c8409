import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCloseSheet } from "../../context/SheetContext";
import { space } from "../../theme/sizes";
import { normalizeForSearch } from "../../utils/text";
import EmptyState from "./EmptyState";
import { SearchXIcon } from "./icons";
import OptionRow from "./OptionRow";
import SearchField from "./SearchField";
import Sheet from "./Sheet";

/** Returns the `options` that contain `query`, with prefix matches first. */
function filterOptions(options, query) {
  const normalizedQuery = normalizeForSearch(query);
  const getKeys = ({ label, aliases }) => [label, ...aliases].map(normalizeForSearch);
  const isPrefixMatch = (option) => getKeys(option).some((key) => key.startsWith(normalizedQuery));
  const matches = options.filter((option) =>
    getKeys(option).some((key) => key.includes(normalizedQuery)),
  );
  return [...matches.filter(isPrefixMatch), ...matches.filter((option) => !isPrefixMatch(option))];
}

/** A searchable list of `{ value, label, subtitle, aliases }`. Closes with the selected value. */
export default function OptionPickerSheet({ title, searchLabel, options, value }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState("");

  const renderOption = ({ item }) => (
    <View style={styles.option}>
      <OptionRow
        title={item.label}
        subtitle={item.subtitle}
        selected={item.value === value}
        onPress={() => closeSheet(item.value)}
      />
    </View>
  );

  return (
    <Sheet title={title} tall scrollable={false}>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        key={query}
        data={filterOptions(options, query)}
        renderItem={renderOption}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon={SearchXIcon} title={t("common.noMatches", { query })} />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  option: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
