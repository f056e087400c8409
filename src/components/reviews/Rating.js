import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import Icon from "../ui/Icon";
import { SparklesIcon, StarIcon } from "../ui/icons";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Text from "../ui/Text";

/** The `rating_avg` and `rating_count` of `subject`, or "New" if it has no reviews. */
export default function Rating({ subject: { rating_avg, rating_count } }) {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  if (rating_count === 0) return <Tag label={t("reviews.new")} icon={SparklesIcon} small />;

  const average = formatRating(rating_avg);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t("reviews.ratingLabel", { average, count: rating_count })}
    >
      <Icon icon={StarIcon} size="sm" color="amberGraphic" filled />
      <Text bold>{average}</Text>
      <Text variant="small" color="muted">
        {t("reviews.shortCount", { number: rating_count })}
      </Text>
    </Row>
  );
}
