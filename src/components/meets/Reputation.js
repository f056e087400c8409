import { useTranslation } from "react-i18next";
import { joinWithDots } from "../../utils/text";
import Rating from "../reviews/Rating";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** The rating, meeting count and attendance of the other person in a request. */
export default function Reputation({ reputation }) {
  const { t } = useTranslation();
  const { meetings_held, attendance } = reputation;
  return (
    <Row wrap>
      <Rating subject={reputation} />
      <Text variant="small" color="muted" shrink>
        {joinWithDots(
          t("meets.meetingCount", { count: meetings_held }),
          attendance !== null && t("meets.attendance", { percent: attendance }),
        )}
      </Text>
    </Row>
  );
}
