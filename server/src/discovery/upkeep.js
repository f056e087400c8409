import { refreshListing } from "../profiles/queries.js";
import { deleteRetired, listOutdated } from "./queries.js";

/** Renews listings that time has outdated: a lapsed bonus, a last slot gone by, a new adult. */
export async function renewListings(ctx, count) {
  const outdated = await listOutdated(ctx, count);
  for (const { profile_id } of outdated) await refreshListing(ctx, profile_id);
  return outdated.length;
}

export const dropRetiredListings = async (ctx, count) => (await deleteRetired(ctx, count)).length;
