import { fireEvent, screen } from "@testing-library/react-native";
import { DAY } from "@twonoons/common";
import { Linking } from "react-native";
import { STAGE_ROUTES } from "../../src/navigation/routes";
import { useProgress } from "../../src/store/progress";
import { CONTENT_SCENES } from "../screens/scenes";
import { mockMediaDevices } from "./support/mediaDevices";
import { createErrorResponse, mockEndpoint } from "./support/mockServer";
import { notifier, pressControl, renderApp } from "./support/renderApp";
import { createMeeting, CURRENT_USER, RESPONSES } from "./support/responses";

// Scenes with `contextOptions` depend on browser settings. Their native equivalents follow below.
const scenes = Object.entries(CONTENT_SCENES).filter(([, scene]) => !scene.contextOptions);

/** Returns the strings rendered outside a Text, which crash on a phone but not in a browser. */
function findBareText(node, isInsideText = false) {
  if (typeof node === "string") return isInsideText ? [] : [node];
  return node.children.flatMap((child) =>
    findBareText(child, isInsideText || node.type === "Text"),
  );
}

test("every route has a scene", () => {
  const normalizePath = (path) => path.replace(/^\//, "").replace(/:\w+/, ":id").split("?")[0];
  const routePaths = Object.values(STAGE_ROUTES)
    .flatMap(Object.values)
    .flatMap((route) => (route.children ? Object.values(route.children) : route))
    .map(({ path }) => path);

  expect(new Set(scenes.map(([, scene]) => normalizePath(scene.path)))).toEqual(
    new Set(routePaths),
  );
});

test.each(scenes)(
  "%s renders with all text inside Text",
  async (_name, { user, path, stepIndex, fields = {}, clicks = [] }) => {
    if (user === "onboarding") {
      mockEndpoint("me", { ...CURRENT_USER, onboarded: false });
      useProgress.setState({ onboardingStepIndex: stepIndex });
    }

    await renderApp(path.replace(":", ""), { isSignedIn: user !== null });
    for (const [label, text] of Object.entries(fields))
      fireEvent.changeText(screen.getByLabelText(label), text);
    for (const control of clicks) await pressControl(...[control].flat().reverse());

    expect(screen.queryByText(/Something went wrong|This didn't load/)).toBeNull();
    expect(findBareText(screen.UNSAFE_root)).toEqual([]);
  },
);

test("a denied camera links to the system settings", async () => {
  mockMediaDevices({ granted: [] });
  await renderApp("/call/meeting");
  await pressControl("Turn on camera");

  await pressControl("Open settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("Meets explains notifications before the system prompt", async () => {
  notifier.getPermission.mockResolvedValue("undetermined");

  await renderApp("/meets");

  expect(screen.getByText("Never miss a meeting")).toBeOnTheScreen();
});

test("Meets celebrates the first booked meeting", async () => {
  mockEndpoint("me", { ...CURRENT_USER, first_meeting_id: "first" });
  mockEndpoint("meetings", {
    items: [createMeeting("first", "scheduled", DAY)],
    next_cursor: null,
  });

  await renderApp("/meets");

  expect(screen.getByText("Your first meeting is booked")).toBeOnTheScreen();
});

test("a failed list loads after Try again", async () => {
  mockEndpoint("blocks", () => createErrorResponse("conflict"));
  await renderApp("/settings/blocked");
  mockEndpoint("blocks", RESPONSES.blocks);

  await pressControl("Try again");

  expect(screen.getByText("Ben")).toBeOnTheScreen();
});
