import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { TriangleAlertIcon } from "./icons";
import Notice from "./Notice";

/** Renders the message of `error`, or nothing if `error` is null. */
export default function InlineError({ error }) {
  const { formatError } = useFormatters();
  const message = error ? formatError(error) : null;

  // VoiceOver does not announce views with the "alert" role.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message && <Notice tone="alert" icon={TriangleAlertIcon} text={message} />;
}
