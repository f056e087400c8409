import { useState } from "react";
import { useTranslation } from "react-i18next";
import FavoriteButton from "../components/discovery/FavoriteButton";
import FindPeopleButton from "../components/discovery/FindPeopleButton";
import PersonCard from "../components/discovery/PersonCard";
import RequestSheet from "../components/requests/RequestSheet";
import Button from "../components/ui/Button";
import Chip from "../components/ui/Chip";
import EmptyState from "../components/ui/EmptyState";
import { CircleIcon, HeartIcon, VideoIcon } from "../components/ui/icons";
import PagedList from "../components/ui/PagedList";
import Row from "../components/ui/Row";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import { usePagedQuery } from "../hooks/useApiQuery";
import { showSheet } from "../store/sheets";
import { toggleItem } from "../utils/arrays";

export default function FavoritesScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery("favorites");
  const [selectedIds, setSelectedIds] = useState([]);
  const selectedPeople = (query.data ?? []).filter(({ id }) => selectedIds.includes(id));
  const toggleSelection = (id) => setSelectedIds((ids) => toggleItem(ids, id));

  /** Opens one request sheet after another, and stops at the first that is dismissed. */
  async function requestSelected() {
    for (const { id } of selectedPeople) {
      const wasSent = await showSheet(RequestSheet, { hostId: id });
      if (!wasSent) return;
      toggleSelection(id);
    }
  }

  const renderFavorite = (person) => (
    <PersonCard person={person}>
      <Row>
        <Chip
          role="checkbox"
          icon={CircleIcon}
          label={t("favorites.select")}
          accessibleName={t("favorites.selectPerson", { name: person.display_name })}
          selected={selectedIds.includes(person.id)}
          onPress={() => toggleSelection(person.id)}
        />
        <Button
          title={t("request.short")}
          icon={VideoIcon}
          variant="secondary"
          compact
          grow
          onPress={() => showSheet(RequestSheet, { hostId: person.id })}
        />
        <FavoriteButton person={person} />
      </Row>
    </PersonCard>
  );
  const empty = (
    <EmptyState
      icon={HeartIcon}
      tone="teal"
      title={t("favorites.empty")}
      body={t("favorites.emptyBody")}
    >
      <FindPeopleButton />
    </EmptyState>
  );
  const footer = selectedPeople.length > 0 && (
    <Button
      title={t("favorites.requestSelected", { count: selectedPeople.length })}
      icon={VideoIcon}
      onPress={requestSelected}
    />
  );

  return (
    <Screen header={<StackHeader title={t("favorites.title")} />} footer={footer}>
      <PagedList query={query} renderItem={renderFavorite} empty={empty} />
    </Screen>
  );
}
