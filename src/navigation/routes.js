// Every screen with its link path. A path must not collide with an API path, because the API
// server also serves the web build.
import MemberScreen from "../screens/MemberScreen";
import WelcomeScreen from "../screens/WelcomeScreen";
import TabNavigator from "./TabNavigator";
import { TAB_ROUTES } from "./tabRoutes";

const POLICY_ROUTES = {
  Rules: { path: "rules" },
  Privacy: { path: "privacy" },
};

/**
 * The stack routes for each stage of a session. The first route of a stage is its initial one.
 * A route without a `component` finds it in lazyScreens.js.
 */
export const STAGE_ROUTES = {
  signedOut: {
    Welcome: { path: "welcome", component: WelcomeScreen },
    SignUp: { path: "sign-up" },
    ResetPassword: { path: "reset-password" },
    ...POLICY_ROUTES,
  },
  onboarding: {
    Onboarding: { path: "onboarding" },
  },
  member: {
    Tabs: { component: TabNavigator, children: TAB_ROUTES },
    Member: { path: "people/:id", component: MemberScreen },
    MemberReviews: { path: "people/:id/reviews" },
    Thread: { path: "messages/:id" },
    Calendar: { path: "calendar" },
    Meeting: { path: "meeting/:id" },
    Call: { path: "call/:id" },
    CameraTest: { path: "camera-test" },
    Bell: { path: "bell" },
    EditProfile: { path: "profile/edit" },
    Skills: { path: "profile/skills" },
    Gallery: { path: "profile/photos" },
    MyReviews: { path: "profile/reviews" },
    Favorites: { path: "profile/favorites" },
    Settings: { path: "settings" },
    NotificationSettings: { path: "settings/notifications" },
    BlockList: { path: "settings/blocked" },
    ...POLICY_ROUTES,
  },
};
