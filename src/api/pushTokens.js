import { Platform } from "react-native";
import { callApi } from "./client";

export const pushTokenApi = {
  saveToken: (token) => callApi("savePushToken", { token, platform: Platform.OS }),
  deleteToken: () => callApi("deletePushToken"),
};
