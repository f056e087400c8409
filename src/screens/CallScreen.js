import { useIsFocused } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import CallSession from "../components/call/CallSession";
import CallSummary from "../components/call/CallSummary";
import PageSkeleton from "../components/ui/PageSkeleton";
import QueryView from "../components/ui/QueryView";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import { useApiQuery } from "../hooks/useApiQuery";
import { useRefetchAtMeetingEnd } from "../hooks/useRefetchAtMeetingEnd";
import { getActiveCall, useProgress } from "../store/progress";

export default function CallScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useApiQuery("meeting", { id }, { refetchOnMount: "always" });
  const isFocused = useIsFocused();
  const isInCall = useProgress(({ activeCall }) => activeCall?.meetingId === id);
  const [interruptedCall, setInterruptedCall] = useState(() => (isInCall ? getActiveCall() : null));
  const [endReason, setEndReason] = useState(null);
  const meeting = query.data;
  useRefetchAtMeetingEnd(meeting);

  const handleEnded = useCallback((reason) => {
    useProgress.setState({ activeCall: null });
    setInterruptedCall(null);
    setEndReason(reason);
  }, []);

  if (!meeting) {
    return (
      <Screen header={<StackHeader title={t("meets.meeting")} />}>
        <QueryView query={query} skeleton={<PageSkeleton fill />} />
      </Screen>
    );
  }
  if (endReason)
    return (
      <CallSummary meeting={meeting} endReason={endReason} onRejoin={() => setEndReason(null)} />
    );
  // A lobby that another screen covers must not keep the camera open.
  if (!isFocused && !isInCall) return <Screen />;
  return <CallSession meeting={meeting} interruptedCall={interruptedCall} onEnded={handleEnded} />;
}
