import { copyFile, mkdir, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { smallCopyOf } from "@twonoons/common";

/** Images in one folder that every server process shares. A key is a path inside it. */
export async function createMediaStore(folder) {
  const root = resolve(folder);
  const pathOf = (key) => join(root, key);
  for (const purpose of ["gallery", "messages", "evidence"]) {
    await mkdir(pathOf(purpose), { recursive: true });
  }

  return {
    root,
    pathOf,
    async save(key, { full, small }) {
      await writeFile(pathOf(key), full, { flush: true });
      await writeFile(pathOf(smallCopyOf(key)), small, { flush: true });
    },
    copy: (fromKey, toKey) => copyFile(pathOf(fromKey), pathOf(toKey)),
    async remove(key) {
      for (const file of [key, smallCopyOf(key)]) await rm(pathOf(file), { force: true });
    },
  };
}
