import { lengthOf, LIMITS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { useTypingEmitter } from "../../hooks/useTyping";
import { resizePhoto } from "../../services/photos";
import { useDraft } from "../../store/drafts";
import { queueMessage } from "../../store/outbox";
import { size, space } from "../../theme/sizes";
import { choosePhotos } from "../photos/choosePhotos";
import IconButton from "../ui/IconButton";
import { ImagePlusIcon, SendHorizontalIcon } from "../ui/icons";
import { useInputStyles } from "../ui/inputStyles";
import Row from "../ui/Row";
import TextField from "../ui/TextField";

export default function Composer({ partnerId, allowsImages }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useDraft(`message:${partnerId}`, "");
  const emitTyping = useTypingEmitter(partnerId);
  const inputStyles = useInputStyles();
  const isTooLong = lengthOf(text) > LIMITS.message;
  const canSend = lengthOf(text) > 0 && !isTooLong;

  function handleChangeText(value) {
    setText(value);
    emitTyping();
  }

  function sendText() {
    if (!canSend) return;
    queueMessage(partnerId, { body: text.trim() });
    setText(undefined);
  }

  async function sendPhotos(assets) {
    for (const asset of assets) queueMessage(partnerId, { photo: await resizePhoto(asset) });
  }

  /** In a browser, Enter sends and Shift+Enter adds a line. On a phone, Enter adds a line. */
  function handleKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (Platform.OS !== "web" || key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    sendText();
  }

  return (
    <Row align="flex-end" style={styles.composer}>
      {allowsImages && (
        <IconButton
          icon={ImagePlusIcon}
          label={t("messages.sendPhoto")}
          onPress={() => choosePhotos(1, sendPhotos)}
        />
      )}
      <TextField
        label={t("messages.write")}
        hideLabel
        placeholder={t("messages.write")}
        value={text}
        onChangeText={handleChangeText}
        onKeyPress={handleKeyPress}
        error={isTooLong ? t("invalid.too_long", { limit: LIMITS.message }) : null}
        multiline
        grow
        style={[inputStyles.input, styles.input]}
      />
      <IconButton
        icon={SendHorizontalIcon}
        variant="primary"
        label={t("messages.send")}
        disabled={!canSend}
        onPress={sendText}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: size.border,
    borderColor: colors.line,
  },
  // A native multiline input grows with its text. A browser's textarea needs fieldSizing for that.
  input: {
    maxHeight: size.thumbnail + space.xl,
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
}));
