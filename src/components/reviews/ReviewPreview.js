import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../hooks/useApiQuery";
import Button from "../ui/Button";
import Card from "../ui/Card";
import { SparklesIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";
import RatingSummary from "./RatingSummary";
import ReviewCard from "./ReviewCard";

const PREVIEW_COUNT = 2;

/** The rating summary and latest reviews on a profile. */
export default function ReviewPreview({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReviews = profile.rating_count > 0;
  const query = usePagedQuery(
    "reviews",
    { id: profile.id, order: "newest" },
    { enabled: hasReviews },
  );

  return (
    <Section title={t("reviews.title")}>
      {hasReviews ? (
        <>
          <RatingSummary profile={profile} />
          {query.data?.slice(0, PREVIEW_COUNT).map((review) => (
            <ReviewCard key={review.id} review={review} />
          ))}
          <Button
            title={t("reviews.seeAll")}
            variant="secondary"
            onPress={() => navigation.navigate("MemberReviews", { id: profile.id })}
          />
        </>
      ) : (
        <Card>
          <ListRow icon={SparklesIcon} title={t("reviews.none")} subtitle={t("reviews.noneBody")} />
        </Card>
      )}
    </Section>
  );
}
