import { STAR_VALUES } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { playHaptic } from "../../services/haptics";
import { space } from "../../theme/sizes";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import { StarIcon } from "../ui/icons";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** `value` is 1 to 5, or 0 before a choice. */
export default function StarInput({ value, onChange }) {
  const { t } = useTranslation();
  function selectStars(count) {
    playHaptic("selection");
    onChange(count);
  }

  return (
    <Column align="center">
      <Row gap="none" role="radiogroup" aria-label={t("reviews.yourRating")}>
        {STAR_VALUES.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === value}
            label={`${t("reviews.stars", { count })}, ${t(`reviews.words.${count}`)}`}
            onPress={() => selectStars(count)}
            style={styles.star}
          >
            <Icon
              icon={StarIcon}
              size="xxl"
              color={count <= value ? "amberGraphic" : "outline"}
              filled={count <= value}
            />
          </Touchable>
        ))}
      </Row>
      <Text variant="lead" color={value ? "text" : "muted"}>
        {t(`reviews.words.${value}`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  star: { padding: space.sm },
});
