/**
 * Every screen and sheet, for the screenshots, the accessibility test and the native tests.
 *
 * `path` may contain `:name` placeholders for the ids of createSampleUsers. `user` names one of
 * its users, defaults to "mia", and is null for signed out. `clicks` lists the controls to press,
 * as a button's name or as `[role, name]`. `network` is "pending", "failing" or "offline".
 */
export const CONTENT_SCENES = {
  welcome: { user: null, path: "/welcome" },
  "welcome-invalid": { user: null, path: "/welcome", clicks: ["Sign in"] },
  "sign-up": { user: null, path: "/sign-up" },
  "sign-up-code": {
    user: null,
    path: "/sign-up",
    fields: { "E-mail": "ana@example.com" },
    clicks: ["Send code"],
  },
  "reset-password": { user: null, path: "/reset-password" },
  rules: { user: null, path: "/rules" },
  privacy: { user: null, path: "/privacy" },

  ...Object.fromEntries(
    ["identity", "country", "about", "offers", "wants", "photos", "availability"].map(
      (name, stepIndex) => [
        `onboarding-${stepIndex + 1}-${name}`,
        { user: "onboarding", path: "/onboarding", stepIndex },
      ],
    ),
  ),

  feed: { path: "/" },
  "feed-filters": { path: "/", clicks: ["Feed settings"] },
  search: { path: "/find", fields: { "Search by name or skill": "spanish" } },
  member: { path: "/people/:lucia" },
  "member-scrolled": { path: "/people/:lucia", scrollTo: "See all reviews" },
  "member-menu": { path: "/people/:lucia", clicks: ["More options"] },
  "member-report": { path: "/people/:lucia", clicks: ["More options", "Report"] },
  "member-block": { path: "/people/:lucia", clicks: ["More options", "Block"] },
  "member-photo": { path: "/people/:lucia", clicks: ["Photo 1 of 3"] },
  "member-reviews": { path: "/people/:lucia/reviews" },
  request: {
    path: "/people/:lucia",
    clicks: [
      "Request video chat",
      ["switch", "Make it a swap"],
      ["checkbox", "18:00,"],
      ["checkbox", "20:00,"],
    ],
  },
  "request-proposal": { path: "/people/:lucia", clicks: ["Request video chat", "Propose a time"] },
  "picker-date": {
    path: "/people/:lucia",
    clicks: ["Request video chat", "Propose a time", "Date:"],
  },
  "picker-time": {
    path: "/people/:lucia",
    clicks: ["Request video chat", "Propose a time", "Your time:"],
  },

  "meets-requests": { path: "/meets?segment=requests" },
  "meets-decline": { path: "/meets?segment=requests", clicks: ["Decline"] },
  "meets-upcoming": { path: "/meets" },
  "meets-menu": { path: "/meets", clicks: ["More options"] },
  "meets-suggest": { path: "/meets", clicks: ["More options", "Suggest a new time"] },
  "meets-past": { path: "/meets?segment=past" },
  "meets-milestone": { user: "extreme", path: "/meets", contextOptions: { showsPrompts: true } },
  "meets-push-primer": {
    path: "/meets",
    contextOptions: { showsPrompts: true, permissions: undefined },
  },
  meeting: { path: "/meeting/:meeting" },
  review: {
    path: "/meets?segment=past",
    clicks: ["Review", ["radio", "4 stars"], ["checkbox", "Patient"]],
  },

  calendar: { path: "/calendar" },
  "calendar-add": { path: "/calendar", clicks: ["Add availability"] },
  "calendar-rule": { path: "/calendar", clicks: ["60 min slots"] },
  "calendar-slot": { path: "/calendar", clicks: ["Add availability", "Single slot"] },
  "calendar-block": { path: "/calendar", clicks: ["Add availability", "Time off"] },
  "calendar-settings": { path: "/calendar", clicks: ["Booking settings"] },
  "time-zone-prompt": { path: "/calendar", contextOptions: { timezoneId: "America/Toronto" } },

  "camera-test": { path: "/camera-test" },
  "call-permission": { path: "/call/:meeting", contextOptions: { permissions: [] } },
  "call-denied": {
    path: "/call/:meeting",
    contextOptions: { permissions: [] },
    clicks: ["Turn on camera"],
  },
  "call-lobby": { path: "/call/:meeting" },
  "call-waiting": { path: "/call/:meeting", clicks: ["Join now"] },
  call: { path: "/call/:meeting", clicks: ["Join now"], callPartner: "lucia" },
  "call-chat": { path: "/call/:meeting", clicks: ["Join now", "Open chat"] },
  "call-ended": { path: "/call/:meeting", clicks: ["Join now", "Hang up"] },

  messages: { path: "/messages" },
  thread: { path: "/messages/:lucia" },
  "thread-correct": { path: "/messages/:lucia", clicks: ["strumming pattern", "Correct"] },
  bell: { path: "/bell" },

  profile: { path: "/profile" },
  "profile-edit": { path: "/profile/edit" },
  "picker-language": { path: "/profile/edit", clicks: ["Add a language"] },
  skills: { path: "/profile/skills" },
  "skills-picker": { path: "/profile/skills", clicks: ["Add a skill you offer"] },
  "skills-details": { path: "/profile/skills", clicks: ["Guitar", "Edit level"] },
  gallery: { path: "/profile/photos" },
  "my-reviews": { path: "/profile/reviews" },
  "my-reviews-reply": { path: "/profile/reviews", clicks: ["Reply"] },
  favorites: { path: "/profile/favorites", clicks: [["checkbox", "Select"]] },
  settings: { path: "/settings" },
  "settings-notifications": { path: "/settings/notifications" },
  "settings-blocked": { path: "/settings/blocked" },
  "settings-password": { path: "/settings", clicks: ["Change password"] },
  "settings-delete": { path: "/settings", clicks: ["Delete my account"] },
};

const LIST_PATHS = {
  feed: "/",
  search: "/find",
  requests: "/meets?segment=requests",
  upcoming: "/meets",
  past: "/meets?segment=past",
  calendar: "/calendar",
  messages: "/messages",
  bell: "/bell",
  favorites: "/profile/favorites",
  reviews: "/profile/reviews",
  blocked: "/settings/blocked",
};
const DETAIL_PATHS = {
  member: "/people/:lucia",
  thread: "/messages/:lucia",
  call: "/call/:meeting",
};
const OFFLINE_PATHS = { feed: "/", upcoming: "/meets", thread: "/messages/:lucia" };
const EXTREME_PATHS = {
  feed: "/",
  search: "/find",
  member: "/people/:partner",
  thread: "/messages/:partner",
  requests: "/meets?segment=requests",
  upcoming: "/meets",
  profile: "/profile",
};
const SPANISH_PATHS = {
  ...OFFLINE_PATHS,
  member: "/people/:lucia",
  calendar: "/calendar",
  past: "/meets?segment=past",
  settings: "/settings",
};

const LARGE_TEXT_SCENE_NAMES = [
  "feed",
  "member",
  "request",
  "meets-upcoming",
  "calendar",
  "settings",
];

const createVariants = (prefix, paths, options) =>
  Object.fromEntries(
    Object.entries(paths).map(([name, path]) => [`${prefix}-${name}`, { path, ...options }]),
  );

export const ACCESSIBILITY_SCENES = {
  ...CONTENT_SCENES,
  ...createVariants("empty", { feed: "/", calendar: "/calendar" }, { user: "empty" }),
  ...createVariants("loading", { feed: "/" }, { network: "pending" }),
  ...createVariants("failing", { feed: "/" }, { network: "failing" }),
  ...createVariants("offline", { feed: "/" }, { network: "offline" }),
};

export const SCREENSHOT_SCENES = {
  ...CONTENT_SCENES,
  ...createVariants("empty", LIST_PATHS, { user: "empty" }),
  ...createVariants("loading", { ...LIST_PATHS, ...DETAIL_PATHS }, { network: "pending" }),
  ...createVariants("failing", { ...LIST_PATHS, ...DETAIL_PATHS }, { network: "failing" }),
  ...createVariants("offline", OFFLINE_PATHS, { network: "offline" }),
  ...Object.fromEntries(
    LARGE_TEXT_SCENE_NAMES.map((name) => [
      `large-text-${name}`,
      { ...CONTENT_SCENES[name], textScale: 1.5 },
    ]),
  ),
  ...createVariants("extreme", EXTREME_PATHS, { user: "extreme" }),
  ...createVariants("spanish", SPANISH_PATHS, { contextOptions: { locale: "es-ES" } }),
};
