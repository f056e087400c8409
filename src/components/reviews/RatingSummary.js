import { STAR_VALUES } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { joinWithDots } from "../../utils/text";
import Card from "../ui/Card";
import Column from "../ui/Column";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Text from "../ui/Text";

/** The average, the distribution of stars and the most frequent tags of `profile`. */
export default function RatingSummary({ profile }) {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const { people, stars, tags } = profile.review_summary;
  return (
    <Card>
      <Row gap="lg">
        <Column align="center">
          <Text variant="hero">{formatRating(profile.rating_avg)}</Text>
          <Text variant="small" color="muted">
            {t("reviews.count", { count: profile.rating_count })}
          </Text>
          <Text variant="small" color="muted">
            {t("reviews.fromPeople", { count: people })}
          </Text>
        </Column>
        <Column gap="xxs" grow>
          {[...STAR_VALUES].reverse().map((value) => (
            <Row
              key={value}
              accessible
              role="img"
              aria-label={`${t("reviews.stars", { count: value })}: ${t("reviews.count", { count: stars[value - 1] })}`}
            >
              <Text variant="caption" color="muted" style={styles.digit}>
                {value}
              </Text>
              <ProgressBar fraction={stars[value - 1] / profile.rating_count} />
            </Row>
          ))}
        </Column>
      </Row>
      {tags.length > 0 && (
        <Row gap="xs" wrap>
          {tags.map(({ tag, count }) => (
            <Tag
              key={tag}
              label={joinWithDots(t(`reviews.tags.${tag}`), count)}
              tone="amber"
              small
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  digit: { fontVariant: ["tabular-nums"] },
});
