import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useFormatters } from "../../hooks/useFormatters";
import FormSheet from "../ui/FormSheet";
import { CalendarPlusIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";

export default function DeleteSlotSheet({ slot }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { formatDate, formatWallTimeRange } = useFormatters();
  const deleteSlot = useApiMutation("deleteSingleSlot", {
    inlineError: true,
    onSuccess: closeSheet,
  });
  return (
    <FormSheet
      title={t("calendar.kinds.extra")}
      mutation={deleteSlot}
      submitLabel={t("calendar.deleteSlot")}
      submitVariant="danger"
      onSubmit={() => deleteSlot.mutate({ id: slot.id })}
    >
      <ListRow
        icon={CalendarPlusIcon}
        tone="teal"
        title={formatWallTimeRange(slot)}
        subtitle={formatDate(slot.date, "long")}
      />
    </FormSheet>
  );
}
