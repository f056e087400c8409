import { callApi } from "./client";
import { invalidateQueries, queryClient } from "./queryClient";

export const BOOKING_QUERIES = [
  "requests",
  "meetings",
  "meeting",
  "badges",
  "calendarWeek",
  "freeSlots",
  "conversation",
  "me",
];
export const REVIEW_QUERIES = ["reviews", "writtenReviews", "meetings", "meeting", "profile", "me"];
const AVAILABILITY_QUERIES = ["calendarWeek", "freeSlots", "me"];
const GALLERY_QUERIES = ["me", "profile"];
const VISIBILITY_QUERIES = [
  ...BOOKING_QUERIES,
  "blocks",
  "feed",
  "search",
  "favorites",
  "conversations",
  "profile",
  "reviews",
  "notifications",
];

/** Maps each mutating endpoint to the queries that it makes stale. */
const INVALIDATED_QUERIES = {
  updateMe: ["feed", "search", "profile", "calendarWeek"],
  locate: ["me"],
  orderPhotos: GALLERY_QUERIES,
  deletePhoto: GALLERY_QUERIES,
  addFavorite: ["favorites"],
  removeFavorite: ["favorites"],
  saveRule: AVAILABILITY_QUERIES,
  deleteRules: AVAILABILITY_QUERIES,
  addSingleSlot: AVAILABILITY_QUERIES,
  deleteSingleSlot: AVAILABILITY_QUERIES,
  blockDates: AVAILABILITY_QUERIES,
  unblockDates: AVAILABILITY_QUERIES,
  sendRequests: [...BOOKING_QUERIES, "favorites"],
  acceptRequest: BOOKING_QUERIES,
  declineRequest: BOOKING_QUERIES,
  cancelRequest: BOOKING_QUERIES,
  cancelMeeting: BOOKING_QUERIES,
  suggestTime: BOOKING_QUERIES,
  acceptTime: BOOKING_QUERIES,
  dropSuggestion: BOOKING_QUERIES,
  writeReview: REVIEW_QUERIES,
  replyToReview: ["reviews"],
  readNotifications: ["badges"],
  linkIdentity: ["me"],
  unlinkIdentity: ["me"],
  block: VISIBILITY_QUERIES,
  unblock: VISIBILITY_QUERIES,
};

/** Calls a mutating endpoint. Also invalidates on failure, which often indicates stale data. */
export async function sendMutation(endpointName, input) {
  try {
    const response = await callApi(endpointName, input);
    if (endpointName === "updateMe") {
      await queryClient.cancelQueries({ queryKey: ["me"] });
      queryClient.setQueryData(["me", {}], response);
    }
    return response;
  } finally {
    invalidateQueries(INVALIDATED_QUERIES[endpointName] ?? []);
  }
}
