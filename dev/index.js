// Development entry point: injects the development services into the app.
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createApp } from "../App";
import { loggingNotifier } from "./app/loggingNotifier";
import { devMedia } from "./app/media";

// The API server runs on the same host as Expo's development server.
const { hostUri, extra } = Constants.expoConfig;
const host = hostUri?.split(":")[0] ?? "localhost";

registerRootComponent(
  createApp({
    serverUrl: `http://${host}:${extra.serverPort}`,
    media: devMedia,
    notifier: loggingNotifier,
  }),
);
