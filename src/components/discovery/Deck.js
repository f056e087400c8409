import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { showSheet } from "../../store/sheets";
import { size, space } from "../../theme/sizes";
import RequestSheet from "../requests/RequestSheet";
import Button from "../ui/Button";
import Column from "../ui/Column";
import IconButton from "../ui/IconButton";
import { HeartIcon, VideoIcon, XIcon } from "../ui/icons";
import Row from "../ui/Row";
import DeckCard from "./DeckCard";

const SWIPE_LEFT = -1;
const SWIPE_RIGHT = 1;

/** The first two of `people` as stacked cards, with a button for each gesture. */
export default function Deck({ people, onSwipe }) {
  const { t } = useTranslation();
  const topCardRef = useRef(null);
  const [topPerson] = people;

  return (
    <Column gap="md" grow style={styles.deck}>
      <View style={styles.cards}>
        {people
          .slice(0, 2)
          .reverse()
          .map((person) => (
            <DeckCard
              key={person.id}
              ref={person === topPerson ? topCardRef : null}
              person={person}
              isTop={person === topPerson}
              onSwiped={(direction) => onSwipe(person, direction === SWIPE_RIGHT)}
            />
          ))}
      </View>
      <Row gap="lg" justify="center">
        <IconButton
          icon={XIcon}
          large
          label={t("discovery.nextPerson")}
          onPress={() => topCardRef.current.swipeCard(SWIPE_LEFT)}
        />
        <Button
          title={t("request.short")}
          icon={VideoIcon}
          rounded
          onPress={() => showSheet(RequestSheet, { hostId: topPerson.id })}
        />
        <IconButton
          icon={HeartIcon}
          variant="positive"
          large
          filled={topPerson.is_favorite}
          label={t("favorites.add", { name: topPerson.display_name })}
          onPress={() => topCardRef.current.swipeCard(SWIPE_RIGHT)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  deck: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  cards: { flex: 1, zIndex: 1 },
});
