import { keepPreviousData } from "@tanstack/react-query";
import { MINUTE } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import FiltersButton from "../components/discovery/FiltersButton";
import NoMatchesState from "../components/discovery/NoMatchesState";
import PersonCard from "../components/discovery/PersonCard";
import PagedList from "../components/ui/PagedList";
import Screen from "../components/ui/Screen";
import SearchField from "../components/ui/SearchField";
import TabHeader from "../components/ui/TabHeader";
import Toolbar from "../components/ui/Toolbar";
import { usePagedQuery } from "../hooks/useApiQuery";
import { useDebouncedValue } from "../hooks/useDebouncedValue";
import { useFormatters } from "../hooks/useFormatters";
import { toFilterParams, useDiscovery } from "../store/discovery";
import { normalizeForSearch } from "../utils/text";

export default function SearchScreen() {
  const { formatSkill } = useFormatters();
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const filters = useDiscovery((state) => state.search);
  const input = { ...toFilterParams(filters), q: useDebouncedValue(searchText.trim()) };
  const query = usePagedQuery("search", input, {
    placeholderData: keepPreviousData,
    gcTime: 5 * MINUTE,
  });

  function isSearchedSkill(skill) {
    if (skill.id === input.skill_id) return true;
    return (
      input.q !== "" && normalizeForSearch(formatSkill(skill)).includes(normalizeForSearch(input.q))
    );
  }

  return (
    <Screen
      header={
        <TabHeader>
          <FiltersButton listName="search" />
        </TabHeader>
      }
      isTab
    >
      <Toolbar>
        <SearchField label={t("search.field")} value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      {/* The key resets the scroll position for a new search. */}
      <PagedList
        key={JSON.stringify(input)}
        query={query}
        renderItem={(person) => <PersonCard person={person} isSkillPinned={isSearchedSkill} />}
        empty={<NoMatchesState listName="search" onReset={() => setSearchText("")} />}
      />
    </Screen>
  );
}
