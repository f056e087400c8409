import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useFormatters } from "../../hooks/useFormatters";
import { showSheet } from "../../store/sheets";
import { size } from "../../theme/sizes";
import { joinWithDots } from "../../utils/text";
import ReportSheet from "../safety/ReportSheet";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import Card from "../ui/Card";
import CollapsibleText from "../ui/CollapsibleText";
import IconButton from "../ui/IconButton";
import { FlagIcon, ReplyIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Text from "../ui/Text";
import ReplySheet from "./ReplySheet";
import Stars from "./Stars";

/** `canReply` is true for a review that the current user received. */
export default function ReviewCard({ review, canReply, canReport }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { formatName, formatSkill, formatTimestamp } = useFormatters();
  const { person, skill, tags } = review;
  const reportButton = (
    <IconButton
      icon={FlagIcon}
      variant="plain"
      color="muted"
      label={t("safety.reportReview")}
      onPress={() => showSheet(ReportSheet, { about: "review", id: review.id })}
    />
  );

  return (
    <Card gap="sm">
      <ListRow
        leading={<Avatar person={person} diameter={size.tile} />}
        title={formatName(person)}
        titleLines={1}
        subtitle={joinWithDots(skill && formatSkill(skill), formatTimestamp(review.created_at))}
        trailing={
          <Row gap="none">
            <Stars count={review.stars} />
            {canReport && person.id !== currentUser.id && reportButton}
          </Row>
        }
      />
      {Boolean(review.text) && <CollapsibleText text={review.text} />}
      {tags.length > 0 && (
        <Row gap="xs" wrap>
          {tags.map((tag) => (
            <Tag key={tag} label={t(`reviews.tags.${tag}`)} small />
          ))}
        </Row>
      )}
      {Boolean(review.reply) && (
        <Card inset gap="xs">
          <Text variant="label" color="muted">
            {t("reviews.replyLabel")}
          </Text>
          <CollapsibleText text={review.reply} />
        </Card>
      )}
      {canReply && !review.reply && (
        <Button
          title={t("reviews.reply")}
          icon={ReplyIcon}
          variant="secondary"
          compact
          onPress={() => showSheet(ReplySheet, { review })}
        />
      )}
    </Card>
  );
}
