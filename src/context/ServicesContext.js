import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns the `{ media, push }` services injected by the entry point. */
export const useServices = () => useContext(ServicesContext);
