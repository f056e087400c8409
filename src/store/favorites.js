import { sendMutation } from "../api/mutations";
import { updateCachedPerson } from "../api/peopleCache";
import { playHaptic } from "../services/haptics";
import { createTaskQueue } from "../utils/taskQueue";
import { showErrorToast } from "./toasts";

// Serializes the requests, so that the server applies rapid toggles in order.
const enqueueTask = createTaskQueue();

/** Updates `is_favorite` optimistically, and rolls it back if the request fails. */
export async function setFavorite(personId, isFavorite) {
  playHaptic("selection");
  updateCachedPerson(personId, { is_favorite: isFavorite });
  try {
    await enqueueTask(() =>
      sendMutation(isFavorite ? "addFavorite" : "removeFavorite", { id: personId }),
    );
  } catch (error) {
    updateCachedPerson(personId, { is_favorite: !isFavorite });
    showErrorToast(error);
  }
}
