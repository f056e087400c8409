import { useCallback } from "react";
import { createUserStore } from "./persistence";

const useDrafts = createUserStore("drafts", {});

/** Like useState, but persisted under `key`. Setting undefined deletes the draft. */
export function useDraft(key, initialValue) {
  const draft = useDrafts((drafts) => drafts[key]);
  const setDraft = useCallback((value) => useDrafts.setState({ [key]: value }), [key]);
  return [draft ?? initialValue, setDraft];
}
