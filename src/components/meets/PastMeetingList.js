import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../hooks/useApiQuery";
import FindPeopleButton from "../discovery/FindPeopleButton";
import EmptyState from "../ui/EmptyState";
import { ClockIcon } from "../ui/icons";
import PagedList from "../ui/PagedList";
import PastMeetingCard from "./PastMeetingCard";

export default function PastMeetingList() {
  const { t } = useTranslation();
  const query = usePagedQuery("meetings", { when: "past" });
  const empty = (
    <EmptyState icon={ClockIcon} title={t("meets.noPast")} body={t("meets.noPastBody")}>
      <FindPeopleButton />
    </EmptyState>
  );
  return (
    <PagedList
      query={query}
      empty={empty}
      renderItem={(meeting) => <PastMeetingCard meeting={meeting} />}
    />
  );
}
