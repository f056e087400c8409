import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../hooks/useApiQuery";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { InboxIcon } from "../ui/icons";
import PagedList from "../ui/PagedList";
import RequestCard from "./RequestCard";

export default function RequestList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery("requests");
  const empty = (
    <EmptyState icon={InboxIcon} title={t("meets.noRequests")} body={t("meets.noRequestsBody")}>
      <Button title={t("meets.openCalendar")} onPress={() => navigation.navigate("Calendar")} />
    </EmptyState>
  );
  return (
    <PagedList
      query={query}
      empty={empty}
      getSectionTitle={({ section }) => t(`meets.sections.${section}`)}
      renderItem={(request) => <RequestCard request={request} />}
    />
  );
}
