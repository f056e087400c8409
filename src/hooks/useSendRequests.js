import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { sendMutation } from "../api/mutations";
import { useGuardedMutation } from "./useApiMutation";

/** The sendRequests mutation. Resending the same input reuses its `client_id`, so it is idempotent. */
export function useSendRequests(onSuccess) {
  const [clientIdsByInput] = useState(() => new Map());

  function sendRequests(input) {
    const key = JSON.stringify(input);
    if (!clientIdsByInput.has(key)) clientIdsByInput.set(key, randomUUID());
    return sendMutation("sendRequests", { ...input, client_id: clientIdsByInput.get(key) });
  }

  return useGuardedMutation(sendRequests, { inlineError: true, onSuccess });
}
