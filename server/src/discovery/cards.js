import * as z from "zod";
import { freeSlots } from "../availability/freeSlots.js";
import { readSchedule } from "../availability/schedule.js";
import { offsetAt } from "../availability/zones.js";
import { readCursor, timeCursor, toPage } from "../http/paging.js";
import { describeViewer, listCards, listFavorites } from "./queries.js";
import { feedTiers, searchTiers } from "./tiers.js";

const CARDS_PER_PAGE = 10;

const bigint = z.string().regex(/^\d{1,18}$/);
const listingCursor = z.tuple([z.int().min(1).max(9), bigint, bigint]);

function toCard({ now }, row) {
  const [nextSlot] = freeSlots({ most: 1, ...readSchedule(row.schedule, now) });
  return {
    id: row.id,
    display_name: row.display_name,
    country: row.country,
    cover_key: row.cover_key,
    skills: row.skills,
    rating_avg: row.rating_avg,
    rating_count: row.rating_count,
    is_minor: row.is_minor,
    is_favorite: row.is_favorite,
    utc_offset: offsetAt(row.time_zone, now),
    next_free_at: nextSlot?.start_at ?? null,
  };
}

async function discover(ctx, filters, tiersOf) {
  const [tier = 1, rank = null, edition] = readCursor(filters.cursor, listingCursor);
  const viewer = await describeViewer(ctx, filters);
  const rows = await listCards(ctx, {
    tiers: tiersOf(viewer, filters),
    tier,
    rank,
    edition: edition ?? viewer.edition,
    count: CARDS_PER_PAGE + 1,
  });
  const keyOf = (row) => [row.tier, row.rank, edition ?? viewer.edition];
  const page = toPage(rows, keyOf, undefined, CARDS_PER_PAGE);

  // A listing can be older than its profile, so age is checked against the profile too.
  const suitsAge = (row) =>
    row.is_minor === viewer.is_minor || (viewer.is_minor && filters.include_adults);
  const shown = page.items.filter((row) => row.id && row.id !== ctx.me && suitsAge(row));
  return { ...page, items: shown.map((row) => toCard(ctx, row)) };
}

export async function feed(ctx, filters) {
  const page = await discover(ctx, filters, feedTiers);
  return { ...page, items: page.items.filter((card) => card.cover_key) };
}

export const search = (ctx, filters) => discover(ctx, filters, searchTiers);

export async function favorites(ctx, { cursor }) {
  const rows = await listFavorites(ctx, readCursor(cursor, timeCursor));
  const keyOf = (row) => [row.created_at, row.id];
  return toPage(rows, keyOf, (row) => toCard(ctx, row));
}
