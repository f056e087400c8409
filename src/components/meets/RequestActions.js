import { useTranslation } from "react-i18next";
import { sendMutation } from "../../api/mutations";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useFormatters } from "../../hooks/useFormatters";
import { playHaptic } from "../../services/haptics";
import { showToast } from "../../store/toasts";
import { joinWithDots } from "../../utils/text";
import Button from "../ui/Button";
import { askConfirmation } from "../ui/dialogs";
import { CheckIcon } from "../ui/icons";
import Row from "../ui/Row";

/** Accept and Decline for an incoming pending `request`, or Cancel for an outgoing one. */
export default function RequestActions({ request }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMeetingTitle, formatName } = useFormatters();
  const { id } = request;
  const name = formatName(request.partner);
  const acceptRequest = useApiMutation("acceptRequest", {
    onSuccess(meeting) {
      playHaptic("success");
      showToast({
        title: t("meets.accepted"),
        body: joinWithDots(formatMeetingTitle(meeting), formatDateTime(meeting.start_at)),
      });
    },
  });

  const confirmClosing = (endpointName, title, confirmLabel) =>
    askConfirmation({
      title,
      body: joinWithDots(formatMeetingTitle(request), formatDateTime(request.start_at)),
      reasonLabel: t("meets.reason", { name }),
      confirmLabel,
      cancelLabel: t("meets.keepRequest"),
      onConfirm: (reason) => sendMutation(endpointName, { id, reason }),
    });
  const cancelRequest = () =>
    confirmClosing("cancelRequest", t("meets.cancelRequestTitle"), t("meets.cancelRequest"));
  const declineRequest = () =>
    confirmClosing("declineRequest", t("meets.declineTitle"), t("meets.declineRequest"));

  if (request.section === "outgoing")
    return (
      <Button title={t("common.cancel")} variant="secondary" compact onPress={cancelRequest} />
    );
  return (
    <Row>
      <Button
        title={t("meets.decline")}
        variant="secondary"
        compact
        grow
        onPress={declineRequest}
      />
      <Button
        title={t("meets.accept")}
        icon={CheckIcon}
        variant="positive"
        compact
        grow
        loading={acceptRequest.isPending}
        onPress={() => acceptRequest.mutate({ id })}
      />
    </Row>
  );
}
