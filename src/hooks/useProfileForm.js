import { api, plainDigits } from "@twonoons/common";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { useCurrentUser } from "../context/CurrentUserContext";
import { getDeviceCalendar } from "../services/deviceCalendar";
import { useDraft } from "../store/drafts";
import { useApiMutation } from "./useApiMutation";
import { useZodForm } from "./useZodForm";

function createSchema(t, fieldNames) {
  const birthYear = z
    .string()
    .overwrite(plainDigits)
    .regex(/^\d{4}$/, t("errors.unlikely_birth_year"))
    .transform(Number);
  const shape = { ...api.updateMe.input.shape, birth_year: birthYear };
  return z.object(Object.fromEntries(fieldNames.map((name) => [name, shape[name]])));
}

/** A form for the `fieldNames` of the user's profile. Calls `onSaved` after a successful submit. */
export function useProfileForm(fieldNames, onSaved) {
  const { t, i18n } = useTranslation();
  const {
    display_name,
    birth_year,
    birthday_passed,
    country,
    languages,
    bio,
    time_zone,
    onboarded,
  } = useCurrentUser();
  const [onboardingDraft, setOnboardingDraft] = useDraft("onboarding", {});
  const form = useZodForm(createSchema(t, fieldNames), {
    display_name: display_name ?? "",
    birth_year: String(birth_year ?? ""),
    birthday_passed,
    country,
    languages: languages.length > 0 ? languages : [i18n.language],
    bio,
    ...(!onboarded && onboardingDraft),
    time_zone: onboarded ? time_zone : getDeviceCalendar().timeZone,
  });

  // During onboarding, typed values survive going back a step and restarting the app.
  useEffect(() => {
    if (onboarded) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => setOnboardingDraft({ ...values }),
    });
  }, [form, onboarded, setOnboardingDraft]);

  const mutation = useApiMutation("updateMe", { inlineError: true, onSuccess: onSaved });
  return { form, mutation, submitForm: form.handleSubmit(mutation.mutate) };
}
