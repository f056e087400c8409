import { toMinutes, toTime } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { TimePicker } from "react-native-paper-dates";
import { useCloseSheet } from "../../context/SheetContext";
import { useBreakpoints } from "../../hooks/useBreakpoints";
import { getDeviceCalendar } from "../../services/deviceCalendar";
import { size, space } from "../../theme/sizes";
import Button from "./Button";
import Column from "./Column";
import IconButton from "./IconButton";
import { ClockIcon, KeyboardIcon } from "./icons";
import PaperThemeProvider from "./PaperThemeProvider";
import Row from "./Row";
import Sheet from "./Sheet";

/** Closes with the selected "HH:mm" time. */
export default function TimePickerSheet({ title, value }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { language } = useTranslation().i18n;
  const { width, height } = useWindowDimensions();
  const { isShort } = useBreakpoints();
  // In a landscape window, Paper lays the dial out wider than a sheet.
  const fitsDial = width < height && !isShort;
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [{ hours, minutes, focused }, setPicker] = useState({
    hours: Math.floor(toMinutes(value) / 60) % 24,
    minutes: toMinutes(value) % 60,
    focused: "hours",
  });
  const showsDial = fitsDial && !prefersTyping;

  const footer = (
    <Row>
      {fitsDial && (
        <IconButton
          icon={showsDial ? KeyboardIcon : ClockIcon}
          label={showsDial ? t("common.typeTime") : t("common.useDial")}
          onPress={() => setPrefersTyping(showsDial)}
        />
      )}
      <Button
        title={t("common.done")}
        grow
        onPress={() => closeSheet(toTime((hours % 24) * 60 + minutes))}
      />
    </Row>
  );
  return (
    <Sheet title={title} footer={footer} scrollable={false}>
      <View style={{ height: showsDial ? size.timePicker : size.thumbnail + space.lg }}>
        <PaperThemeProvider>
          <Column align="center">
            <TimePicker
              locale={language}
              inputType={showsDial ? "picker" : "keyboard"}
              use24HourClock={getDeviceCalendar().uses24Hours}
              hours={hours}
              minutes={minutes}
              focused={focused}
              onFocusInput={(input) => setPicker((current) => ({ ...current, focused: input }))}
              onChange={(next) =>
                setPicker((current) => ({ ...next, focused: next.focused ?? current.focused }))
              }
            />
          </Column>
        </PaperThemeProvider>
      </View>
    </Sheet>
  );
}
