import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { sendMutation } from "../api/mutations";
import { showErrorToast } from "../store/toasts";

/**
 * useMutation, except that `mutate` ignores calls while one is pending, so a double tap acts once.
 * Errors are shown as a toast, unless `inlineError` says that the caller renders `error`.
 */
export function useGuardedMutation(mutationFn, { inlineError = false, onSuccess } = {}) {
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    mutationFn: (input) => mutationFn(input),
    onSuccess,
    onError: inlineError ? undefined : showErrorToast,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function mutate(input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(input);
  }

  return { ...mutation, mutate };
}

/** A guarded mutation that calls `endpointName` and invalidates the affected queries. */
export function useApiMutation(endpointName, options) {
  return useGuardedMutation((input) => sendMutation(endpointName, input), options);
}
