// Every screen with its link path. A path must not collide with an API path, because the API
// server also serves the web build.
import BellScreen from "../screens/BellScreen";
import BlockListScreen from "../screens/BlockListScreen";
import CalendarScreen from "../screens/CalendarScreen";
import CallScreen from "../screens/CallScreen";
import CameraTestScreen from "../screens/CameraTestScreen";
import EditProfileScreen from "../screens/EditProfileScreen";
import FavoritesScreen from "../screens/FavoritesScreen";
import GalleryScreen from "../screens/GalleryScreen";
import MeetingScreen from "../screens/MeetingScreen";
import MemberReviewsScreen from "../screens/MemberReviewsScreen";
import MemberScreen from "../screens/MemberScreen";
import MyReviewsScreen from "../screens/MyReviewsScreen";
import NotificationSettingsScreen from "../screens/NotificationSettingsScreen";
import OnboardingScreen from "../screens/OnboardingScreen";
import PrivacyScreen from "../screens/PrivacyScreen";
import ResetPasswordScreen from "../screens/ResetPasswordScreen";
import RulesScreen from "../screens/RulesScreen";
import SettingsScreen from "../screens/SettingsScreen";
import SignUpScreen from "../screens/SignUpScreen";
import SkillsScreen from "../screens/SkillsScreen";
import ThreadScreen from "../screens/ThreadScreen";
import WelcomeScreen from "../screens/WelcomeScreen";
import TabNavigator from "./TabNavigator";
import { TAB_ROUTES } from "./tabRoutes";

const POLICY_ROUTES = {
  Rules: { path: "rules", component: RulesScreen },
  Privacy: { path: "privacy", component: PrivacyScreen },
};

/** The stack routes for each stage of a session. The first route of a stage is its initial one. */
export const STAGE_ROUTES = {
  signedOut: {
    Welcome: { path: "welcome", component: WelcomeScreen },
    SignUp: { path: "sign-up", component: SignUpScreen },
    ResetPassword: { path: "reset-password", component: ResetPasswordScreen },
    ...POLICY_ROUTES,
  },
  onboarding: {
    Onboarding: { path: "onboarding", component: OnboardingScreen },
  },
  member: {
    Tabs: { component: TabNavigator, children: TAB_ROUTES },
    Member: { path: "people/:id", component: MemberScreen },
    MemberReviews: { path: "people/:id/reviews", component: MemberReviewsScreen },
    Thread: { path: "messages/:id", component: ThreadScreen },
    Calendar: { path: "calendar", component: CalendarScreen },
    Meeting: { path: "meeting/:id", component: MeetingScreen },
    Call: { path: "call/:id", component: CallScreen },
    CameraTest: { path: "camera-test", component: CameraTestScreen },
    Bell: { path: "bell", component: BellScreen },
    EditProfile: { path: "profile/edit", component: EditProfileScreen },
    Skills: { path: "profile/skills", component: SkillsScreen },
    Gallery: { path: "profile/photos", component: GalleryScreen },
    MyReviews: { path: "profile/reviews", component: MyReviewsScreen },
    Favorites: { path: "profile/favorites", component: FavoritesScreen },
    Settings: { path: "settings", component: SettingsScreen },
    NotificationSettings: { path: "settings/notifications", component: NotificationSettingsScreen },
    BlockList: { path: "settings/blocked", component: BlockListScreen },
    ...POLICY_ROUTES,
  },
};
