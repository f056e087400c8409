import { keepPreviousData } from "@tanstack/react-query";
import { CATEGORIES } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useFormatters } from "../../hooks/useFormatters";
import { showSheet } from "../../store/sheets";
import { space } from "../../theme/sizes";
import AddButton from "../ui/AddButton";
import Column from "../ui/Column";
import EmptyState from "../ui/EmptyState";
import { SearchXIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import QueryView from "../ui/QueryView";
import RadioChips from "../ui/RadioChips";
import ScrollContent from "../ui/ScrollContent";
import SearchField from "../ui/SearchField";
import Sheet from "../ui/Sheet";
import NewSkillSheet from "./NewSkillSheet";
import { CATEGORY_ICONS } from "./skillAppearance";

/** Searches the skill catalogue and closes with the selected skill. `canCreate` allows new ones. */
export default function SkillPickerSheet({ title, canCreate }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { formatSkill } = useFormatters();
  const [searchText, setSearchText] = useState("");
  const [category, setCategory] = useState(undefined);
  const q = useDebouncedValue(searchText.trim());
  const query = useApiQuery("skills", q ? { q } : { category }, {
    placeholderData: keepPreviousData,
  });

  const categoryOptions = [
    { value: undefined, label: t("skills.popular") },
    ...CATEGORIES.map((value) => ({
      value,
      label: t(`skills.categories.${value}`),
      icon: CATEGORY_ICONS[value],
    })),
  ];

  async function createSkill() {
    const skill = await showSheet(NewSkillSheet, { name: q });
    if (skill) closeSheet(skill);
  }

  const renderResults = ({ items, has_exact_match }) => (
    <>
      {items.map((skill) => (
        <ListRow
          key={skill.id}
          icon={CATEGORY_ICONS[skill.category]}
          title={formatSkill(skill)}
          subtitle={t("skills.offeredBy", { count: skill.offered_by })}
          onPress={() => closeSheet(skill)}
        />
      ))}
      {canCreate && q !== "" && !has_exact_match && !query.isPlaceholderData && (
        <AddButton title={t("skills.create", { name: q })} onPress={createSkill} />
      )}
      {!canCreate && items.length === 0 && (
        <EmptyState icon={SearchXIcon} title={t("common.noMatches", { query: q })} />
      )}
    </>
  );

  return (
    <Sheet title={title} tall scrollable={false}>
      <Column gap="xs" style={styles.controls}>
        <SearchField label={t("skills.search")} value={searchText} onChangeText={setSearchText} />
        {q === "" && (
          <RadioChips
            label={t("skills.category")}
            options={categoryOptions}
            value={category}
            onChange={setCategory}
            scrollable
          />
        )}
      </Column>
      <ScrollContent key={q || category} gap="md">
        <QueryView query={query}>{renderResults}</QueryView>
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg },
});
