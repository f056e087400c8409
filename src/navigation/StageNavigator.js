import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { refetchStaleQueries } from "../api/queryClient";
import SheetHost from "../components/ui/SheetHost";
import { useColors, useScheme } from "../context/ThemeContext";
import { hideAllSheets } from "../store/sheets";
import LazyScreen, { preloadLazyScreens } from "./LazyScreen";
import { createLinking } from "./linking";
import MemberEffects from "./MemberEffects";
import { STAGE_ROUTES } from "./routes";

const Stack = createNativeStackNavigator();

// Makes a route with another `id` parameter a new screen instead of an update of the current one.
const getRouteId = ({ params }) => params?.id;

/** The navigation container for one `stage` of STAGE_ROUTES. */
export default function StageNavigator({ stage }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isDark = useScheme() === "dark";
  const [isReady, setIsReady] = useState(false);
  const routes = STAGE_ROUTES[stage];
  const linking = useMemo(() => createLinking(routes), [routes]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [isDark, colors],
  );

  function handleReady() {
    setIsReady(true);
    preloadLazyScreens();
  }

  function handleStateChange() {
    hideAllSheets();
    refetchStaleQueries();
  }

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t("common.appName") }}
      onReady={handleReady}
      onStateChange={handleStateChange}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(routes).map(([name, { component = LazyScreen }]) => (
          <Stack.Screen key={name} name={name} component={component} getId={getRouteId} />
        ))}
      </Stack.Navigator>
      {isReady && stage === "member" && <MemberEffects />}
      <SheetHost />
    </NavigationContainer>
  );
}
