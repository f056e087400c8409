import { showSheet } from "../../store/sheets";
import RemainingBookingsSheet from "./RemainingBookingsSheet";

/**
 * Opens a sheet that closes with an availability endpoint's response. If bookings remain in the
 * time that was removed, lists them afterwards.
 */
export async function showCalendarEditor(Content, props) {
  const response = await showSheet(Content, props);
  if (response?.remaining.length > 0)
    await showSheet(RemainingBookingsSheet, { entries: response.remaining });
}
