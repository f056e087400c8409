import * as auth from "./auth/routes.js";
import * as availability from "./availability/routes.js";
import * as calls from "./calls/routes.js";
import * as discovery from "./discovery/routes.js";
import * as meetings from "./meetings/routes.js";
import * as messages from "./messages/routes.js";
import * as notifications from "./notifications/routes.js";
import * as photos from "./photos/routes.js";
import * as privacy from "./privacy/routes.js";
import * as profiles from "./profiles/routes.js";
import * as requests from "./requests/routes.js";
import * as reviews from "./reviews/routes.js";
import * as safety from "./safety/routes.js";
import * as service from "./service/routes.js";
import * as skills from "./skills/routes.js";

const areas = [
  auth,
  availability,
  calls,
  discovery,
  meetings,
  messages,
  notifications,
  photos,
  privacy,
  profiles,
  requests,
  reviews,
  safety,
  service,
  skills,
];

/** Handlers under the names that common/api gives to routes and socket events. */
export const routes = Object.assign({}, ...areas.map((area) => area.routes));
export const events = Object.assign({}, ...areas.map((area) => area.events));
