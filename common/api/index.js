import { accounts } from "./accounts.js";
import { availability } from "./availability.js";
import { discovery } from "./discovery.js";
import { meetings } from "./meetings.js";
import { messages } from "./messages.js";
import { notifications } from "./notifications.js";
import { photos } from "./photos.js";
import { profiles } from "./profiles.js";
import { requests } from "./requests.js";
import { reviews } from "./reviews.js";
import { safety } from "./safety.js";
import { service } from "./service.js";

export { urlOf } from "./endpoint.js";
export { clientEvents, serverEvents } from "./events.js";

/** Every route of the server, by name. */
export const api = {
  ...service,
  ...accounts,
  ...profiles,
  ...photos,
  ...discovery,
  ...availability,
  ...requests,
  ...meetings,
  ...reviews,
  ...messages,
  ...notifications,
  ...safety,
};
