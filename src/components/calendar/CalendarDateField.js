import { LIMITS, shiftDate } from "@twonoons/common";
import { useProfileClock } from "../../hooks/useProfileClock";
import DateTimeField from "../ui/DateTimeField";

/** A date field limited to the dates that the availability calendar accepts. */
export default function CalendarDateField(props) {
  const today = useProfileClock().date;
  return (
    <DateTimeField
      mode="date"
      minDate={today}
      maxDate={shiftDate(today, LIMITS.calendarDays)}
      {...props}
    />
  );
}
