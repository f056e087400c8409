// Release entry point: injects the device services into the app.
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "./App";
import { deviceMedia } from "./src/services/media";
import { deviceNotifier } from "./src/services/notifier";

// The API server also serves the web build.
const serverUrl = Platform.OS === "web" ? location.origin : process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error("EXPO_PUBLIC_SERVER_URL must be set for iOS and Android builds.");

registerRootComponent(createApp({ serverUrl, media: deviceMedia, notifier: deviceNotifier }));
