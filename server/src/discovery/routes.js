import { requireVisible } from "../profiles/view.js";
import { favorites, feed, search } from "./cards.js";
import { deleteFavorite, insertFavorite } from "./queries.js";

export const routes = {
  feed,
  search,
  favorites,
  async addFavorite(ctx, { id }) {
    await requireVisible(ctx, id);
    await insertFavorite(ctx, id);
  },
  removeFavorite: deleteFavorite,
};
