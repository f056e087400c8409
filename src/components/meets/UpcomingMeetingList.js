import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useFormatters } from "../../hooks/useFormatters";
import { useRefetchAtMeetingEnd } from "../../hooks/useRefetchAtMeetingEnd";
import { toLocalDate } from "../../utils/dates";
import FindPeopleButton from "../discovery/FindPeopleButton";
import EmptyState from "../ui/EmptyState";
import { VideoIcon } from "../ui/icons";
import PagedList from "../ui/PagedList";
import NextMeetingCard from "./NextMeetingCard";
import UpcomingMeetingCard from "./UpcomingMeetingCard";

export default function UpcomingMeetingList() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const query = usePagedQuery("meetings", { when: "upcoming" });
  const nextMeeting = query.data?.[0];
  useRefetchAtMeetingEnd(nextMeeting);

  const empty = (
    <EmptyState icon={VideoIcon} title={t("meets.noUpcoming")} body={t("meets.noUpcomingBody")}>
      <FindPeopleButton />
    </EmptyState>
  );
  return (
    <PagedList
      query={query}
      empty={empty}
      getSectionTitle={(meeting) =>
        meeting === nextMeeting ? null : formatRelativeDate(toLocalDate(meeting.start_at), "long")
      }
      renderItem={(meeting) =>
        meeting === nextMeeting ? (
          <NextMeetingCard meeting={meeting} />
        ) : (
          <UpcomingMeetingCard meeting={meeting} />
        )
      }
    />
  );
}
