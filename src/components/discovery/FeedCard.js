import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { createThemedStyles } from "../../context/ThemeContext";
import { useBreakpoints } from "../../hooks/useBreakpoints";
import { radius, size, space } from "../../theme/sizes";
import { matchSkills } from "../../utils/matching";
import Column from "../ui/Column";
import { ArrowLeftRightIcon, HeartIcon } from "../ui/icons";
import OverlayLabel from "../ui/OverlayLabel";
import Photo from "../ui/Photo";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";
import PersonSummary from "./PersonSummary";

export default function FeedCard({ person, disabled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const { isShort } = useBreakpoints();
  const { canSwap } = matchSkills(currentUser, person);

  return (
    <Touchable
      role="link"
      disabled={disabled}
      onPress={() => navigation.navigate("Member", { id: person.id })}
      style={styles.card}
    >
      <View style={styles.photo}>
        <Photo storageKey={person.cover_key} style={StyleSheet.absoluteFill} />
        <Row wrap>
          {canSwap && <OverlayLabel icon={ArrowLeftRightIcon} text={t("discovery.canSwap")} />}
          {person.is_favorite && <OverlayLabel icon={HeartIcon} text={t("discovery.favorite")} />}
        </Row>
      </View>
      <Column gap={isShort ? "xs" : "sm"} padding="md">
        <PersonSummary person={person} nameVariant="display" smallTags={isShort} />
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radius.sheet,
    borderWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  photo: { flex: 1, padding: space.md, backgroundColor: colors.inset },
}));
