import { sendMutation } from "../api/mutations";
import { updateCachedPerson } from "../api/peopleCache";
import { playHaptic } from "../services/haptics";
import { showErrorToast } from "./toasts";

let lastRequest = Promise.resolve();

/**
 * Updates `is_favorite` optimistically, and rolls it back if the request fails. Requests are
 * serialized so that the server applies rapid toggles in order.
 */
export function setFavorite(personId, isFavorite) {
  playHaptic("selection");
  updateCachedPerson(personId, { is_favorite: isFavorite });
  lastRequest = lastRequest
    .then(() => sendMutation(isFavorite ? "addFavorite" : "removeFavorite", { id: personId }))
    .catch((error) => {
      updateCachedPerson(personId, { is_favorite: !isFavorite });
      showErrorToast(error);
    });
}
