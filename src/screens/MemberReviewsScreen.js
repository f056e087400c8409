import { useTranslation } from "react-i18next";
import ReceivedReviewList from "../components/reviews/ReceivedReviewList";
import PageSkeleton from "../components/ui/PageSkeleton";
import QueryView from "../components/ui/QueryView";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import { useApiQuery } from "../hooks/useApiQuery";
import { joinWithDots } from "../utils/text";

export default function MemberReviewsScreen({ route }) {
  const { t } = useTranslation();
  const query = useApiQuery("profile", { id: route.params.id });
  return (
    <Screen
      header={<StackHeader title={joinWithDots(t("reviews.title"), query.data?.display_name)} />}
    >
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {(profile) => <ReceivedReviewList profile={profile} />}
      </QueryView>
    </Screen>
  );
}
