import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useServerTime } from "../../hooks/useServerTime";
import { joinWithDots } from "../../utils/text";
import Text from "../ui/Text";

/** The country and current local time of `person`. */
export default function CountryAndTime({ person }) {
  const { t } = useTranslation();
  const { formatCountry, formatTimeAtOffset } = useFormatters();
  const now = useServerTime();
  const localTime = t("discovery.timeThere", { time: formatTimeAtOffset(now, person.utc_offset) });
  return (
    <Text variant="small" color="muted">
      {joinWithDots(
        formatCountry(person.country),
        localTime,
        person.is_minor && t("profile.minor"),
      )}
    </Text>
  );
}
