import { LIMITS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../hooks/useApiQuery";
import EmptyState from "../ui/EmptyState";
import { PencilIcon } from "../ui/icons";
import PagedList from "../ui/PagedList";
import ReviewCard from "./ReviewCard";

export default function WrittenReviewList() {
  const { t } = useTranslation();
  const query = usePagedQuery("writtenReviews");
  const empty = (
    <EmptyState
      icon={PencilIcon}
      title={t("reviews.noneWritten")}
      body={t("reviews.noneWrittenBody", { days: LIMITS.reviewDays })}
    />
  );
  return (
    <PagedList
      query={query}
      empty={empty}
      renderItem={(review) => <ReviewCard review={review} />}
    />
  );
}
