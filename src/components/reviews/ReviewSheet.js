import { lengthOf, LIMITS, REVIEW_TAGS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { refreshCachedRating } from "../../api/peopleCache";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useFormatters } from "../../hooks/useFormatters";
import { playHaptic } from "../../services/haptics";
import { useDraft } from "../../store/drafts";
import { waitForClosingSheets } from "../../store/sheets";
import { showToast } from "../../store/toasts";
import { toggleItem } from "../../utils/arrays";
import { joinWithDots } from "../../utils/text";
import Avatar from "../ui/Avatar";
import Chip from "../ui/Chip";
import ChipList from "../ui/ChipList";
import FormSheet from "../ui/FormSheet";
import Section from "../ui/Section";
import TextField from "../ui/TextField";
import StarInput from "./StarInput";

const EMPTY_REVIEW = { stars: 0, tags: [], text: "" };

export default function ReviewSheet({ meeting }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { formatDateTime, formatName, formatTopic } = useFormatters();
  const [review, setReview] = useDraft(`review:${meeting.id}`, EMPTY_REVIEW);
  const writeReview = useApiMutation("writeReview", {
    inlineError: true,
    onSuccess: handleSuccess,
  });
  const { partner } = meeting;

  async function handleSuccess() {
    playHaptic("success");
    closeSheet(review.stars);
    showToast({ title: t("reviews.thanks") });
    // On failure, the lists show the new rating at their next refetch.
    if (partner.id) refreshCachedRating(partner.id).catch(() => {});
    await waitForClosingSheets();
    setReview(undefined);
  }

  /** Selecting a tag beyond the limit replaces the oldest selection. */
  const toggleTag = (tag) =>
    setReview({ ...review, tags: toggleItem(review.tags, tag).slice(-LIMITS.reviewTags) });

  return (
    <FormSheet
      title={t("reviews.sheetTitle", { name: formatName(partner) })}
      subtitle={joinWithDots(formatTopic(meeting), formatDateTime(meeting.start_at))}
      leading={<Avatar person={partner} />}
      mutation={writeReview}
      canSubmit={review.stars > 0 && lengthOf(review.text) <= LIMITS.reviewText}
      submitLabel={t("reviews.send")}
      onSubmit={() => writeReview.mutate({ id: meeting.id, ...review })}
    >
      <StarInput value={review.stars} onChange={(stars) => setReview({ ...review, stars })} />
      <Section title={t("reviews.tagsTitle", { limit: LIMITS.reviewTags })} gap="xs">
        <ChipList>
          {REVIEW_TAGS.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={t(`reviews.tags.${tag}`)}
              selected={review.tags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </ChipList>
      </Section>
      <TextField
        label={t("reviews.text")}
        placeholder={t("reviews.textExample")}
        value={review.text}
        onChangeText={(text) => setReview({ ...review, text })}
        limit={LIMITS.reviewText}
        multiline
      />
    </FormSheet>
  );
}
