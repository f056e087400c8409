import { SECOND } from "@twonoons/common";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { realtime } from "../api/socket";
import { INITIAL_CALL_STATE, startCall } from "../call/callMachine";
import { useServices } from "../context/ServicesContext";
import { useProgress } from "../store/progress";

const CHECKPOINT_INTERVAL = 20 * SECOND;

/** Runs the call of `meeting` while the component is mounted. Calls `onEnded(reason)` when it ends. */
export function useCall({ meeting, stream, status, onEnded }) {
  const { media } = useServices();
  const [state, setState] = useState(INITIAL_CALL_STATE);
  const callRef = useRef(null);

  const createCall = useEffectEvent(() =>
    startCall({
      meeting,
      seat: randomUUID(),
      signaling: realtime,
      createConnection: media.createConnection,
      stream,
      status,
      onChange: setState,
    }),
  );

  useEffect(() => {
    const call = createCall();
    callRef.current = call;
    return call.leaveCall;
  }, []);

  useEffect(() => media.startAudioSession(), [media]);
  useEffect(() => callRef.current.setStream(stream), [stream]);
  useEffect(() => callRef.current.setStatus(status), [status]);

  useEffect(() => {
    if (state.endReason) onEnded(state.endReason);
  }, [state.endReason, onEnded]);

  // A reload or crash skips the cleanup, so the checkpoint remains and the app rejoins.
  useEffect(() => {
    const saveCheckpoint = () =>
      useProgress.setState({ activeCall: { meetingId: meeting.id, status, savedAt: Date.now() } });
    saveCheckpoint();
    const timer = setInterval(saveCheckpoint, CHECKPOINT_INTERVAL);
    return () => {
      clearInterval(timer);
      useProgress.setState({ activeCall: null });
    };
  }, [meeting.id, status]);

  return state;
}
