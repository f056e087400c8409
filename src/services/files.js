import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Returns the FormData part for the file at `uri`, or null if the file no longer exists. */
export const createFormPart = async ({ uri, type }) =>
  new File(uri).exists ? { uri, type, name: "photo" } : null;

/** Writes `bytes` to the cache directory and opens the system share sheet. */
export async function exportFile({ name, mimeType, bytes }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
