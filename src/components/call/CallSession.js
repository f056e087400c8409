import { callClosesAt, msOf, Refusal } from "@twonoons/common";
import { useCallback, useEffect, useState } from "react";
import { ThemeProvider } from "../../context/ThemeContext";
import { useLocalMedia } from "../../hooks/useLocalMedia";
import { useServerTime } from "../../hooks/useServerTime";
import ActiveCall from "./ActiveCall";
import CallLobby from "./CallLobby";

/**
 * Holds the camera and microphone for the lobby and the call. `interruptedCall` skips the lobby
 * and restores the mute and camera state. Unmounting releases both devices.
 */
export default function CallSession({ meeting, interruptedCall, onEnded }) {
  const localMedia = useLocalMedia(interruptedCall?.status);
  const [hasJoined, setHasJoined] = useState(Boolean(interruptedCall));
  const [joinError, setJoinError] = useState(null);
  const now = useServerTime();
  const closesAt = hasJoined ? callClosesAt(meeting) : msOf(meeting.end_at);
  const isClosed = meeting.status === "cancelled" || now >= closesAt;

  useEffect(() => {
    if (isClosed) onEnded("call_over");
  }, [isClosed, onEnded]);

  /** A transient failure to join returns to the lobby. Any other reason ends the session. */
  const handleEnded = useCallback(
    (reason) => {
      const error = new Refusal(reason);
      if (error.isPassing) {
        setJoinError(error);
        setHasJoined(false);
      } else {
        onEnded(reason);
      }
    },
    [onEnded],
  );

  if (isClosed) return null;
  if (!hasJoined || !localMedia.stream) {
    return (
      <CallLobby
        meeting={meeting}
        localMedia={localMedia}
        joinError={joinError}
        onJoin={() => setHasJoined(true)}
      />
    );
  }
  return (
    <ThemeProvider scheme="dark">
      <ActiveCall meeting={meeting} localMedia={localMedia} onEnded={handleEnded} />
    </ThemeProvider>
  );
}
