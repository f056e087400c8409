import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { joinWithDots } from "../../utils/text";
import ListRow from "../ui/ListRow";
import PartnerAvatar from "./PartnerAvatar";

/** The partner, topic and `details` of a request or meeting. */
export default function BookingHeader({ booking, details, trailing }) {
  const { t } = useTranslation();
  const { formatMeetingTitle } = useFormatters();
  const subtitle = joinWithDots(...details, booking.partner.is_minor && t("profile.minor"));
  return (
    <ListRow
      leading={<PartnerAvatar partner={booking.partner} />}
      title={formatMeetingTitle(booking)}
      subtitle={subtitle}
      trailing={trailing}
    />
  );
}
