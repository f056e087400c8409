import {
  LayersIcon,
  MessageCircleIcon,
  SearchIcon,
  UserIcon,
  VideoIcon,
} from "../components/ui/icons";
import FeedScreen from "../screens/FeedScreen";
import MeetsScreen from "../screens/MeetsScreen";
import MessagesScreen from "../screens/MessagesScreen";
import MyProfileScreen from "../screens/MyProfileScreen";
import SearchScreen from "../screens/SearchScreen";

/** `badgeKey` names the count in the `GET /badges` response that the tab displays. */
export const TAB_ROUTES = {
  Feed: { path: "", component: FeedScreen, icon: LayersIcon },
  Search: { path: "find", component: SearchScreen, icon: SearchIcon },
  Meets: { path: "meets", component: MeetsScreen, icon: VideoIcon, badgeKey: "requests" },
  Messages: {
    path: "messages",
    component: MessagesScreen,
    icon: MessageCircleIcon,
    badgeKey: "messages",
  },
  Profile: { path: "profile", component: MyProfileScreen, icon: UserIcon },
};
