import { finishOnboarding, locate, updateMe } from "./edit.js";
import { showOwnProfile, showProfile } from "./view.js";

export const routes = {
  me: showOwnProfile,
  profile: showProfile,
  updateMe,
  locate,
  finishOnboarding,
};
