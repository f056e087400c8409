import { field, Refusal } from "@twonoons/common";
import * as z from "zod";

export const PAGE_SIZE = 20;

/** The cursor of a list that is ordered by a time, then an id. */
export const timeCursor = z.tuple([field.instant, field.id]);

/** The sort key inside a cursor, or an empty list for the first page. */
export function readCursor(cursor, schema) {
  if (!cursor) return [];
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw new Refusal("bad_cursor");
  }
}

/** Makes a page of rows that were fetched with a limit of one more than its size. */
export function toPage(rows, keyOf, present = (row) => row, size = PAGE_SIZE) {
  const key = rows.length > size ? keyOf(rows[size - 1]) : null;
  return {
    items: rows.slice(0, size).map((row) => present(row)),
    next_cursor: key && Buffer.from(JSON.stringify(key)).toString("base64url"),
  };
}
