import { lengthOf, LIMITS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormatters } from "../../hooks/useFormatters";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useSendRequests } from "../../hooks/useSendRequests";
import { playHaptic } from "../../services/haptics";
import { showToast } from "../../store/toasts";
import Avatar from "../ui/Avatar";
import EmptyState from "../ui/EmptyState";
import FormSheet from "../ui/FormSheet";
import { GraduationCapIcon } from "../ui/icons";
import QueryView from "../ui/QueryView";
import TextField from "../ui/TextField";
import RequestTimeFields from "./RequestTimeFields";
import TopicFields from "./TopicFields";

/**
 * Requests meetings with `hostId`, and closes with true once they are sent. `initialSlot`
 * preselects a slot, and `previousMeeting` preselects its topics.
 */
export default function RequestSheet({ hostId, initialSlot, previousMeeting }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { formatShortName, formatTimeDifference } = useFormatters();
  const hostQuery = useApiQuery("profile", { id: hostId });
  const slotsQuery = useApiQuery("freeSlots", { id: hostId }, { refetchOnMount: "always" });
  const host = hostQuery.data;
  const freeSlots = slotsQuery.data?.items ?? [];
  const form = useRequestForm({ host, freeSlots, initialSlot, previousMeeting });
  const { input, note } = form;
  const slotCount = input.slots.length;
  const isReady = Boolean(form.topic && slotsQuery.data);

  const sendRequests = useSendRequests(() => {
    playHaptic("success");
    closeSheet(true);
    showToast({
      title: t("request.sent", { count: slotCount }),
      body: t("request.sentBody", { name: formatShortName(host) }),
    });
  });

  function getSubmitLabel() {
    if (!isReady || slotCount === 0) return t("request.chooseTime");
    if (input.is_proposal) return t("request.sendProposal");
    return t("request.send", { count: slotCount });
  }

  function renderFields() {
    if (!form.topic)
      return (
        <EmptyState
          icon={GraduationCapIcon}
          title={t("request.noTopics", { name: formatShortName(host) })}
        />
      );
    return (
      <>
        <TopicFields form={form} />
        <RequestTimeFields form={form} host={host} freeSlots={freeSlots} />
        <TextField
          label={t("request.note")}
          hideLabel
          placeholder={t("request.noteExample")}
          value={note}
          onChangeText={form.setNote}
          limit={LIMITS.note}
          multiline
        />
      </>
    );
  }

  return (
    <FormSheet
      title={host ? t("request.title", { name: host.display_name }) : t("request.open")}
      subtitle={host && formatTimeDifference(host.utc_offset)}
      leading={host && <Avatar person={host} />}
      tall
      mutation={sendRequests}
      isDirty={note !== ""}
      canSubmit={isReady && slotCount > 0 && lengthOf(note) <= LIMITS.note}
      submitLabel={getSubmitLabel()}
      onSubmit={() => sendRequests.mutate(input)}
    >
      <QueryView query={host ? slotsQuery : hostQuery}>{renderFields}</QueryView>
    </FormSheet>
  );
}
