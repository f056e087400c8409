import timers from "node:timers";
import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { act, cleanup, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createApp } from "../../../App";
import { queryClient } from "../../../src/api/queryClient";
import { deviceMedia } from "../../../src/services/media";
import { clearSession, startSession } from "../../../src/store/session";
import { mockMediaDevices } from "./mediaDevices";
import { accounts, SERVER_URL } from "./mockServer";
import { CURRENT_USER } from "./responses";

// A socket that connects at once and acknowledges "call:join" with an empty room.
jest.mock("socket.io-client", () => ({
  io() {
    const socket = new (require("node:events"))();
    return Object.assign(socket, {
      io: socket,
      off: socket.removeAllListeners,
      onAny() {},
      timeout: () => socket,
      emitWithAck: async () => ({ data: { partner_seat: null, ice: {} } }),
      connect() {
        socket.connected = true;
        socket.emit("connect");
      },
      disconnect() {
        socket.connected = false;
      },
    });
  },
}));

notifyManager.setNotifyFunction(act);
// The query cache's garbage collection timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => timers.setTimeout(callback, delay).unref(),
  clearTimeout: timers.clearTimeout,
  setInterval: timers.setInterval,
  clearInterval: timers.clearInterval,
});

export const notifier = {
  getPermission: jest.fn(),
  getDeviceToken: jest.fn(),
  scheduleReminders: jest.fn(),
  onOpen: jest.fn(),
  clearNotifications: jest.fn(),
};

const App = createApp({ serverUrl: SERVER_URL, media: deviceMedia, notifier });

export const WAIT_OPTIONS = { timeout: 20_000, interval: 20 };

/** Waits until no query is fetching and React has rendered the results. */
export async function waitForQueries() {
  do {
    await waitFor(
      () => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0),
      WAIT_OPTIONS,
    );
    await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  } while (queryClient.isFetching() > 0);
}

/** Starts the app from the deep link `path`. */
export async function renderApp(path, { isSignedIn = true } = {}) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`twonoons:/${path}`);
  if (isSignedIn) await startSession(accounts.issueTokens(CURRENT_USER.id));
  render(<App />);
  await screen.findAllByRole("button", {}, WAIT_OPTIONS);
  await waitForQueries();
}

/** Presses the last control whose accessible name contains `name`. Sheets are rendered last. */
export async function pressControl(name, role = "button") {
  const controls = await screen.findAllByRole(role, { name: new RegExp(name) }, WAIT_OPTIONS);
  fireEvent.press(controls.at(-1));
  await waitForQueries();
}

beforeEach(() => {
  for (const mock of Object.values(notifier)) mock.mockReset();
  notifier.getPermission.mockResolvedValue("granted");
  mockMediaDevices();
});

afterEach(async () => {
  cleanup();
  await clearSession();
});
