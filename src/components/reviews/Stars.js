import { STAR_VALUES } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import Icon from "../ui/Icon";
import { StarIcon } from "../ui/icons";
import Row from "../ui/Row";

export default function Stars({ count }) {
  const { t } = useTranslation();
  return (
    <Row gap="xxs" accessible role="img" aria-label={t("reviews.stars", { count })}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          icon={StarIcon}
          size="sm"
          color={value <= count ? "amberGraphic" : "outline"}
          filled={value <= count}
        />
      ))}
    </Row>
  );
}
