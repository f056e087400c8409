import { useTranslation } from "react-i18next";
import Text from "./Text";

const SEGMENTS = [
  { letters: "twon", color: "text" },
  { letters: "o", color: "amberGraphic" },
  { letters: "o", color: "teal" },
  { letters: "ns", color: "text" },
];

export default function Wordmark({ variant = "display" }) {
  const { t } = useTranslation();
  return (
    <Text
      variant={variant}
      role="heading"
      aria-label={t("common.appName")}
      allowFontScaling={false}
    >
      {SEGMENTS.map(({ letters, color }, index) => (
        <Text key={index} variant={variant} color={color}>
          {letters}
        </Text>
      ))}
    </Text>
  );
}
