import { SunIcon, SunriseIcon, SunsetIcon } from "../ui/icons";

const WORKDAYS = [1, 2, 3, 4, 5];

export const RULE_PRESETS = {
  weekdayEvenings: { weekdays: WORKDAYS, start_time: "18:00", end_time: "21:00", slot_minutes: 60 },
  weekdayMornings: { weekdays: WORKDAYS, start_time: "07:00", end_time: "09:00", slot_minutes: 30 },
  weekends: { weekdays: [6, 0], start_time: "10:00", end_time: "14:00", slot_minutes: 60 },
};

export const PRESET_ICONS = {
  weekdayEvenings: SunsetIcon,
  weekdayMornings: SunriseIcon,
  weekends: SunIcon,
};
