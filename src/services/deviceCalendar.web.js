const MONDAY = 1;

const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
  hour: "numeric",
}).resolvedOptions();
// Firefox does not implement getWeekInfo.
const firstDay = new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? MONDAY;

export const getDeviceCalendar = () => ({
  timeZone,
  uses24Hours: !hour12,
  firstWeekday: firstDay % 7,
});
