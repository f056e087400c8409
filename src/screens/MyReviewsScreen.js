import { useTranslation } from "react-i18next";
import ReceivedReviewList from "../components/reviews/ReceivedReviewList";
import WrittenReviewList from "../components/reviews/WrittenReviewList";
import Screen from "../components/ui/Screen";
import SegmentedControl from "../components/ui/SegmentedControl";
import StackHeader from "../components/ui/StackHeader";
import Toolbar from "../components/ui/Toolbar";
import { useCurrentUser } from "../context/CurrentUserContext";

export default function MyReviewsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const side = route.params?.side === "written" ? "written" : "received";
  const options = [
    { value: "received", label: t("reviews.received") },
    { value: "written", label: t("reviews.written") },
  ];

  return (
    <Screen header={<StackHeader title={t("reviews.mine")} />}>
      <Toolbar>
        <SegmentedControl
          label={t("reviews.mine")}
          options={options}
          value={side}
          onChange={(value) => navigation.setParams({ side: value })}
        />
      </Toolbar>
      {side === "written" ? <WrittenReviewList /> : <ReceivedReviewList profile={currentUser} />}
    </Screen>
  );
}
