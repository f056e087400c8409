import { Refusal } from "@twonoons/common";
import { offsetAt } from "../availability/zones.js";
import { readCursor, timeCursor, toPage } from "../http/paging.js";
import { findMeeting, listPast, listUpcoming } from "./viewQueries.js";

export const partnerOffset = ({ partner }, instant) =>
  partner.time_zone ? offsetAt(partner.time_zone, instant) : null;

/** A suggestion lapses at the earlier of the two starts. */
export const hasOpenSuggestion = ({ start_at, suggested_start_at }, now) =>
  suggested_start_at !== null && now < start_at && now < suggested_start_at;

function present({ now }, row) {
  const { sequence, suggested_start_at, suggested_by_me, ...meeting } = row;
  const isFormer = row.partner.status === "former";
  return {
    ...meeting,
    partner_id: isFormer ? null : row.partner_id,
    partner_offset: partnerOffset(row, row.start_at),
    suggestion: hasOpenSuggestion(row, now)
      ? {
          start_at: suggested_start_at,
          mine: suggested_by_me,
          partner_offset: partnerOffset(row, suggested_start_at),
        }
      : null,
  };
}

export async function requireMeeting(ctx, id) {
  const row = await findMeeting(ctx, id);
  if (!row) throw new Refusal("not_found");
  return row;
}

export const showMeeting = async (ctx, { id }) => present(ctx, await requireMeeting(ctx, id));

export async function listMeetings(ctx, { when, cursor }) {
  const list = when === "past" ? listPast : listUpcoming;
  const rows = await list(ctx, readCursor(cursor, timeCursor));
  const keyOf = (row) => [row.start_at, row.id];
  return toPage(rows, keyOf, (row) => present(ctx, row));
}
