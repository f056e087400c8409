import { createContext, useContext } from "react";

export const CurrentUserContext = createContext(null);

/** Returns the signed-in user's profile and settings, from `GET /me`. */
export const useCurrentUser = () => useContext(CurrentUserContext);
