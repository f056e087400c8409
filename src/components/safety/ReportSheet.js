import { lengthOf, LIMITS, REPORT_REASONS } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { showToast } from "../../store/toasts";
import FormSheet from "../ui/FormSheet";
import OptionRow from "../ui/OptionRow";
import TextField from "../ui/TextField";

/** Reports the record `id`. `about` is "profile", "message", "review" or "meeting". */
export default function ReportSheet({ about, id }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [reason, setReason] = useState(null);
  const [details, setDetails] = useState("");
  const sendReport = useApiMutation("report", {
    inlineError: true,
    onSuccess() {
      closeSheet();
      showToast({ title: t("safety.reported") });
    },
  });

  return (
    <FormSheet
      title={t("safety.reportTitle")}
      subtitle={t("safety.reportHint")}
      mutation={sendReport}
      isDirty={details !== ""}
      canSubmit={reason !== null && lengthOf(details) <= LIMITS.reportDetails}
      submitLabel={reason ? t("safety.sendReport") : t("safety.chooseReason")}
      onSubmit={() => sendReport.mutate({ about, id, reason, details })}
    >
      <View role="radiogroup" aria-label={t("safety.chooseReason")}>
        {REPORT_REASONS.map((value) => (
          <OptionRow
            key={value}
            title={t(`safety.reasons.${value}`)}
            selected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <TextField
        label={t("safety.details")}
        value={details}
        onChangeText={setDetails}
        limit={LIMITS.reportDetails}
        multiline
      />
    </FormSheet>
  );
}
