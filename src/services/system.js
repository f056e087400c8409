import { Linking, Share } from "react-native";

export const openSystemSettings = () => Linking.openSettings();

/** Opens the share sheet for `url`. Resolves to "shared"; the web version resolves to "copied". */
export async function shareLink(url) {
  await Share.share({ message: url });
  return "shared";
}

// These two apply only to a browser document. See system.web.js.
export function setDocumentLanguage() {}
export function warnBeforeUnload() {}
