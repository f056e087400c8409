import { keepPreviousData } from "@tanstack/react-query";
import { REVIEW_ORDERS, STAR_VALUES } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useFormatters } from "../../hooks/useFormatters";
import Button from "../ui/Button";
import Column from "../ui/Column";
import EmptyState from "../ui/EmptyState";
import { SearchXIcon, StarIcon } from "../ui/icons";
import PagedList from "../ui/PagedList";
import RadioChips from "../ui/RadioChips";
import SegmentedControl from "../ui/SegmentedControl";
import RatingSummary from "./RatingSummary";
import ReviewCard from "./ReviewCard";

const DEFAULT_FILTERS = { order: "newest" };

/** All reviews of `profile`, with filters for stars and skill and a sort order. */
export default function ReceivedReviewList({ profile }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { formatSkill } = useFormatters();
  const [filters, setReviewFilters] = useState(DEFAULT_FILTERS);
  const query = usePagedQuery(
    "reviews",
    { id: profile.id, ...filters },
    { placeholderData: keepPreviousData },
  );
  if (profile.rating_count === 0)
    return <EmptyState icon={StarIcon} title={t("reviews.none")} body={t("reviews.noneBody")} />;

  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => setReviewFilters({ ...filters, [name]: value }),
  });
  const orderOptions = REVIEW_ORDERS.map((value) => ({
    value,
    label: t(`reviews.orders.${value}`),
  }));
  const starOptions = [
    { value: undefined, label: t("reviews.allStars") },
    ...[...STAR_VALUES]
      .reverse()
      .map((value) => ({ value, label: t("reviews.stars", { count: value }) })),
  ];
  const skillOptions = [
    { value: undefined, label: t("reviews.allSkills") },
    ...profile.skills.offers.map((skill) => ({ value: skill.id, label: formatSkill(skill) })),
  ];

  const header = (
    <Column gap="md">
      <RatingSummary profile={profile} />
      <SegmentedControl
        label={t("reviews.order")}
        options={orderOptions}
        {...bindFilter("order")}
      />
      <View>
        <RadioChips
          label={t("reviews.rating")}
          options={starOptions}
          scrollable
          {...bindFilter("stars")}
        />
        <RadioChips
          label={t("skills.name")}
          options={skillOptions}
          scrollable
          {...bindFilter("skill_id")}
        />
      </View>
    </Column>
  );
  const empty = (
    <EmptyState icon={SearchXIcon} title={t("reviews.noMatches")}>
      <Button title={t("reviews.seeAll")} onPress={() => setReviewFilters(DEFAULT_FILTERS)} />
    </EmptyState>
  );

  return (
    <PagedList
      query={query}
      header={header}
      empty={empty}
      renderItem={(review) => (
        <ReviewCard review={review} canReply={profile.id === currentUser.id} canReport />
      )}
    />
  );
}
