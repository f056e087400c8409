import { LIMITS } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { callApi } from "../../api/client";
import { useGuardedMutation } from "../../hooks/useApiMutation";
import { i18n } from "../../locales/i18n";
import { clearSession } from "../../store/session";
import { showToast } from "../../store/toasts";
import Card from "../ui/Card";
import FormSheet from "../ui/FormSheet";
import { CalendarXIcon, StarIcon, TrashIcon, UserXIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import SwitchRow from "../ui/SwitchRow";

async function deleteAccount() {
  await callApi("deleteAccount");
  await clearSession();
  showToast({ title: i18n.t("settings.deleted") });
}

export default function DeleteAccountSheet() {
  const { t } = useTranslation();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const deletion = useGuardedMutation(deleteAccount, { inlineError: true });

  return (
    <FormSheet
      title={t("settings.deleteTitle")}
      mutation={deletion}
      canSubmit={isConfirmed}
      submitLabel={t("settings.delete")}
      submitVariant="danger"
      onSubmit={deletion.mutate}
    >
      <ListRow icon={UserXIcon} tone="neutral" title={t("settings.deleteProfile")} />
      <ListRow icon={CalendarXIcon} tone="neutral" title={t("settings.deleteMeetings")} />
      <ListRow icon={StarIcon} tone="neutral" title={t("settings.deleteReviews")} />
      <ListRow
        icon={TrashIcon}
        tone="neutral"
        title={t("settings.deleteRest", { days: LIMITS.purgeDays })}
      />
      <Card inset>
        <SwitchRow
          title={t("settings.deleteConfirm")}
          value={isConfirmed}
          onChange={setIsConfirmed}
        />
      </Card>
    </FormSheet>
  );
}
