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

/** The screens, by route name, that are loaded after the first screen is displayed. */
export const LAZY_SCREENS = {
  Rules: RulesScreen,
  Privacy: PrivacyScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
  Onboarding: OnboardingScreen,
  MemberReviews: MemberReviewsScreen,
  Thread: ThreadScreen,
  Calendar: CalendarScreen,
  Meeting: MeetingScreen,
  Call: CallScreen,
  CameraTest: CameraTestScreen,
  Bell: BellScreen,
  EditProfile: EditProfileScreen,
  Skills: SkillsScreen,
  Gallery: GalleryScreen,
  MyReviews: MyReviewsScreen,
  Favorites: FavoritesScreen,
  Settings: SettingsScreen,
  NotificationSettings: NotificationSettingsScreen,
  BlockList: BlockListScreen,
};
