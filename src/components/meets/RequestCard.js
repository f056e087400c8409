import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { toLocalDate } from "../../utils/dates";
import { capitalizeText } from "../../utils/text";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import BookingHeader from "./BookingHeader";
import Quote from "./Quote";
import Reputation from "./Reputation";
import RequestActions from "./RequestActions";

export default function RequestCard({ request }) {
  const { t } = useTranslation();
  const { formatPartnerTime, formatRelativeDate, formatTimeRange } = useFormatters();
  const { start_at, partner, partner_offset, is_proposal, any_one, status } = request;
  const isPending = status === "pending";
  const details = [
    capitalizeText(formatRelativeDate(toLocalDate(start_at))),
    formatTimeRange(request),
    isPending && formatPartnerTime(start_at, partner_offset, partner),
  ];

  return (
    <Card role="article">
      <BookingHeader
        booking={request}
        details={details}
        trailing={
          !isPending && (
            <Tag
              label={t(`meets.requestStatus.${status}`)}
              tone={status === "declined" ? "alert" : "neutral"}
              small
            />
          )
        }
      />
      {isPending && request.reputation && <Reputation reputation={request.reputation} />}
      {isPending && (is_proposal || any_one) && (
        <Row>
          <Tag label={is_proposal ? t("meets.proposal") : t("meets.anyOne")} tone="amber" small />
        </Row>
      )}
      <Quote text={isPending ? request.note : request.reason} />
      {isPending && <RequestActions key={request.id} request={request} />}
    </Card>
  );
}
