import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Deck from "../components/discovery/Deck";
import FiltersButton from "../components/discovery/FiltersButton";
import NoMatchesState from "../components/discovery/NoMatchesState";
import Button from "../components/ui/Button";
import EmptyState from "../components/ui/EmptyState";
import ErrorState from "../components/ui/ErrorState";
import IconButton from "../components/ui/IconButton";
import { RotateCwIcon, SunsetIcon, Undo2Icon } from "../components/ui/icons";
import PageSkeleton from "../components/ui/PageSkeleton";
import Screen from "../components/ui/Screen";
import TabHeader from "../components/ui/TabHeader";
import { useFeedDeck } from "../hooks/useFeedDeck";

export default function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, people, hasSwipes, swipePerson, undoSwipe, restartDeck } = useFeedDeck();

  function renderContent() {
    if (people.length > 0) return <Deck people={people} onSwipe={swipePerson} />;
    if (query.error)
      return (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      );
    if (query.isPending || query.hasNextPage) return <PageSkeleton fill />;
    if (query.data.length === 0) return <NoMatchesState listName="feed" onReset={restartDeck} />;
    return (
      <EmptyState icon={SunsetIcon} title={t("feed.end")} body={t("feed.endBody")}>
        <Button title={t("feed.restart")} icon={RotateCwIcon} onPress={restartDeck} />
        <Button
          title={t("favorites.title")}
          variant="link"
          onPress={() => navigation.navigate("Favorites")}
        />
      </EmptyState>
    );
  }

  const header = (
    <TabHeader>
      {hasSwipes && <IconButton icon={Undo2Icon} label={t("feed.undo")} onPress={undoSwipe} />}
      <FiltersButton listName="feed" />
    </TabHeader>
  );
  return (
    <Screen header={header} isTab>
      {renderContent()}
    </Screen>
  );
}
