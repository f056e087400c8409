import DatePickerSheet from "./DatePickerSheet";
import TimePickerSheet from "./TimePickerSheet";

/** The sheet for each `mode` of DateTimeField. They share one lazily loaded module. */
export const PICKER_SHEETS = { date: DatePickerSheet, time: TimePickerSheet };
