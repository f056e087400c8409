import { toMinutes, toTime } from "@twonoons/common";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from "react-native-paper";
import {
  DatePickerModal,
  en,
  es,
  registerTranslation,
  TimePickerModal,
} from "react-native-paper-dates";
import { useScheme } from "../../context/ThemeContext";
import { getDeviceCalendar } from "../../services/deviceCalendar";
import { PALETTES } from "../../theme/colors";
import { parseLocalDateTime, toLocalDate } from "../../utils/dates";
import {
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronUpIcon,
  ClockIcon,
  KeyboardIcon,
  XIcon,
} from "./icons";

registerTranslation("en", en);
registerTranslation("es", es);

// Replaces Paper's icon font with the app's icons.
const ICONS = {
  "chevron-left": ChevronLeftIcon,
  "chevron-right": ChevronRightIcon,
  "chevron-up": ChevronUpIcon,
  "menu-up": ChevronUpIcon,
  "clock-outline": ClockIcon,
  "keyboard-outline": KeyboardIcon,
  close: XIcon,
};

function renderIcon({ name, color, size }) {
  const LucideGlyph = ICONS[name] ?? ChevronDownIcon;
  return <LucideGlyph color={color} size={size} />;
}

const PAPER_SETTINGS = { icon: renderIcon };

function createPaperTheme(scheme) {
  const baseTheme = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[scheme];
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: palette.amberText,
      onPrimary: palette.card,
      primaryContainer: palette.amber,
      onPrimaryContainer: palette.onAmber,
      tertiaryContainer: palette.tealTint,
      onTertiaryContainer: palette.teal,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.inset,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      elevation: { ...baseTheme.colors.elevation, level3: palette.card },
    },
  };
}

/** Paper's picker dialog in the app's theme. `mode` is "date" or "time". */
export default function PaperPicker({
  mode,
  label,
  value,
  minDate,
  maxDate,
  onConfirm,
  onDismiss,
}) {
  const { t, i18n } = useTranslation();
  const scheme = useScheme();
  const theme = useMemo(() => createPaperTheme(scheme), [scheme]);
  const { uses24Hours, firstWeekday } = getDeviceCalendar();
  const commonProps = { visible: true, locale: i18n.language, label, onDismiss };

  return (
    <View style={styles.host}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        {mode === "date" ? (
          <DatePickerModal
            {...commonProps}
            mode="single"
            date={parseLocalDateTime(value)}
            validRange={{
              startDate: parseLocalDateTime(minDate, "00:00"),
              endDate: parseLocalDateTime(maxDate, "23:59"),
            }}
            startWeekOnMonday={firstWeekday === 1}
            allowEditing={false}
            saveLabel={t("common.done")}
            onConfirm={({ date }) => onConfirm(toLocalDate(date))}
          />
        ) : (
          <TimePickerModal
            {...commonProps}
            hours={Math.floor(toMinutes(value) / 60) % 24}
            minutes={toMinutes(value) % 60}
            use24HourClock={uses24Hours}
            cancelLabel={t("common.cancel")}
            confirmLabel={t("common.done")}
            onConfirm={({ hours, minutes }) => onConfirm(toTime((hours % 24) * 60 + minutes))}
          />
        )}
      </PaperProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  // PaperProvider renders a flex container, which must not take part in the form's layout.
  host: { position: "absolute" },
});
