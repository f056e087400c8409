import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { useBreakpoints } from "../hooks/useBreakpoints";
import TabBar from "./TabBar";
import { TAB_ROUTES } from "./tabRoutes";

// Already the default on phones. On the web, it removes inactive tabs from the focus order.
if (Platform.OS === "web") enableScreens();

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  const { isWide } = useBreakpoints();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} isRail={isWide} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
    >
      {Object.entries(TAB_ROUTES).map(([name, { component }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
