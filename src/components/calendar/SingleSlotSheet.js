import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { getTimeZoneCity } from "../../utils/dates";
import DurationField from "../requests/DurationField";
import DateTimeField from "../ui/DateTimeField";
import FormSheet from "../ui/FormSheet";
import Row from "../ui/Row";
import CalendarDateField from "./CalendarDateField";

export default function SingleSlotSheet({ date }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const closeSheet = useCloseSheet();
  const [slot, setSlot] = useState({ date, start_time: "18:00", slot_minutes: 60 });
  const addSlot = useApiMutation("addSingleSlot", { inlineError: true, onSuccess: closeSheet });
  const bindField = (name) => ({
    value: slot[name],
    onChange: (value) => setSlot({ ...slot, [name]: value }),
  });

  return (
    <FormSheet
      title={t("calendar.kinds.extra")}
      subtitle={t("calendar.zone", { city: getTimeZoneCity(currentUser.time_zone) })}
      mutation={addSlot}
      onSubmit={() => addSlot.mutate(slot)}
    >
      <Row>
        <CalendarDateField label={t("request.date")} {...bindField("date")} />
        <DateTimeField mode="time" label={t("calendar.from")} {...bindField("start_time")} />
      </Row>
      <DurationField {...bindField("slot_minutes")} />
    </FormSheet>
  );
}
