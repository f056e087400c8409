import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar, en, es, registerTranslation } from "react-native-paper-dates";
import { useCloseSheet } from "../../context/SheetContext";
import { getDeviceCalendar } from "../../services/deviceCalendar";
import { size, space } from "../../theme/sizes";
import { parseLocalDateTime, toLocalDate } from "../../utils/dates";
import PaperThemeProvider from "./PaperThemeProvider";
import Sheet from "./Sheet";

registerTranslation("en", en);
registerTranslation("es", es);

const getYear = (date) => Number(date.slice(0, 4));

/** Closes with the selected "YYYY-MM-DD" date between `minDate` and `maxDate`. */
export default function DatePickerSheet({ title, value, minDate, maxDate }) {
  const closeSheet = useCloseSheet();
  const { language } = useTranslation().i18n;
  return (
    <Sheet title={title} scrollable={false}>
      <View style={styles.calendar}>
        <PaperThemeProvider>
          <Calendar
            mode="single"
            locale={language}
            date={parseLocalDateTime(value)}
            validRange={{
              startDate: parseLocalDateTime(minDate, "00:00"),
              endDate: parseLocalDateTime(maxDate, "23:59"),
            }}
            startYear={getYear(minDate)}
            endYear={getYear(maxDate)}
            startWeekOnMonday={getDeviceCalendar().firstWeekday === 1}
            onChange={({ date }) => closeSheet(toLocalDate(date))}
          />
        </PaperThemeProvider>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: size.datePicker, marginHorizontal: space.sm },
});
