import { BREAK_LENGTHS, LIMITS } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import ChoiceField from "../ui/ChoiceField";
import FormSheet from "../ui/FormSheet";

const DAILY_LIMITS = [1, 2, 3, 4, 5, 6, 8, LIMITS.dailyMeetings];

export default function HostSettingsSheet() {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const closeSheet = useCloseSheet();
  const [breakMinutes, setBreakMinutes] = useState(currentUser.break_minutes);
  const [dailyLimit, setDailyLimit] = useState(currentUser.daily_limit);
  const updateProfile = useApiMutation("updateMe", { inlineError: true, onSuccess: closeSheet });

  const offLabel = t("calendar.off");
  const breakOptions = BREAK_LENGTHS.map((minutes) => ({
    value: minutes,
    label: minutes === 0 ? offLabel : t("dates.minutes", { minutes }),
  }));
  const limitOptions = [
    { value: null, label: offLabel },
    ...DAILY_LIMITS.map((value) => ({ value, label: String(value) })),
  ];

  return (
    <FormSheet
      title={t("calendar.settings")}
      mutation={updateProfile}
      isDirty={breakMinutes !== currentUser.break_minutes || dailyLimit !== currentUser.daily_limit}
      onSubmit={() =>
        updateProfile.mutate({ break_minutes: breakMinutes, daily_limit: dailyLimit })
      }
    >
      <ChoiceField
        label={t("calendar.break")}
        options={breakOptions}
        value={breakMinutes}
        onChange={setBreakMinutes}
      />
      <ChoiceField
        label={t("calendar.dailyLimit")}
        options={limitOptions}
        value={dailyLimit}
        onChange={setDailyLimit}
      />
    </FormSheet>
  );
}
