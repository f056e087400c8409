// API responses for the mock server. The app validates each against the endpoint's schema.
import { DAY, HOUR, MINUTE } from "@twonoons/common";

// Wednesday at noon in the test process's time zone, so that displayed times are fixed.
export const NOW = new Date(2027, 5, 2, 12).getTime();

const createInstant = (offset) => new Date(NOW + offset).toISOString();
const createHourSpan = (offset) => ({
  start_at: createInstant(offset),
  end_at: createInstant(offset + HOUR),
});
const createPage = (...items) => ({ items, next_cursor: null });
const createSkill = (name, category) => ({
  id: name,
  name,
  names: {},
  category,
  level: "expert",
  note: "",
  offered_by: 1,
});

const guitar = createSkill("Guitar", "music");
const spanish = createSkill("Spanish", "languages");
const reputation = { rating_avg: 4.5, rating_count: 2, meetings_held: 4, attendance: 100 };

const lucia = {
  ...reputation,
  id: "lucia",
  status: "member",
  display_name: "Lucía",
  country: "MX",
  cover_key: "gallery/1.jpg",
  is_minor: false,
  is_favorite: true,
  utc_offset: -360,
  next_free_at: createInstant(6 * HOUR),
  skills: { offers: [spanish], wants: [guitar] },
  bio: "",
  languages: ["es", "en"],
  photos: ["1", "2", "3"].map((id) => ({ id, storage_key: `gallery/${id}.jpg` })),
  review_summary: {
    people: 2,
    stars: [0, 0, 0, 1, 1],
    tags: [{ tag: "clear", count: 1 }],
    skills: { Spanish: reputation },
  },
};

export const CURRENT_USER = {
  ...lucia,
  id: "mia",
  display_name: "Mia",
  email: "mia@example.com",
  skills: { offers: [guitar], wants: [spanish] },
  birth_year: 1990,
  birthday_passed: false,
  time_zone: "UTC",
  utc_offset: -new Date(NOW).getTimezoneOffset(),
  onboarded: true,
  takes_bookings: true,
  first_meeting_id: null,
  break_minutes: 0,
  daily_limit: null,
  app_language: "en",
  muted: [],
  has_password: true,
  providers: [],
};

const booking = {
  role: "guest",
  partner: lucia,
  partner_offset: -360,
  skill: spanish,
  swap_skill: guitar,
  host_teaches: true,
  note: "",
  reason: "",
};

export const createMeeting = (id, status, startOffset) => ({
  ...booking,
  ...createHourSpan(startOffset),
  id,
  status,
  partner_id: lucia.id,
  room_name: id,
  cancelled_by_me: false,
  i_joined: false,
  partner_joined: false,
  partner_in_room: false,
  suggestion: null,
  stars_given: null,
  stars_received: null,
});

const createRequest = (section, status) => ({
  ...booking,
  ...createHourSpan(DAY),
  id: section,
  section,
  status,
  is_proposal: false,
  any_one: true,
  reputation,
});

const createMessage = (number, sender_id, content) => ({
  id: `message-${number}`,
  client_id: `client-${number}`,
  number,
  sender_id,
  body: null,
  image_key: null,
  corrected_text: null,
  created_at: createInstant(-HOUR),
  read_at: null,
  ...content,
});

const nextMeeting = createMeeting("meeting", "scheduled", 5 * MINUTE);
const review = {
  id: "review",
  person: lucia,
  skill: guitar,
  stars: 5,
  tags: [],
  text: "",
  reply: null,
  created_at: createInstant(-DAY),
};
const MEETINGS = {
  upcoming: createPage(nextMeeting, createMeeting("later", "scheduled", 2 * DAY)),
  past: createPage(
    ...["completed", "missed", "cancelled"].map((status) => createMeeting(status, status, -DAY)),
  ),
};

/** The response of each endpoint, or a function that computes it from the request's input. */
export const RESPONSES = {
  about: { contact_email: "help@example.com", providers: [{ id: "example", name: "Example ID" }] },
  me: CURRENT_USER,
  profile: lucia,
  feed: createPage(lucia),
  search: createPage(lucia),
  favorites: createPage(lucia),
  skills: { items: [createSkill("Yoga", "movement")], has_exact_match: false },
  badges: { requests: 1, messages: 0, notifications: 1 },
  freeSlots: {
    items: [6, 8].map((hours) => ({
      ...createHourSpan(hours * HOUR),
      host_offset: -360,
      viewer_busy: false,
    })),
  },
  clockOf: { utc_offset: -360 },
  calendarWeek: {
    rules: [{ id: "rule", weekday: 3, start_time: "17:00", end_time: "21:00", slot_minutes: 60 }],
    exceptions: [
      { id: "blocked", date: "2027-06-04", kind: "blocked", start_time: null, end_time: null },
    ],
    entries: [
      {
        ...booking,
        id: "meeting",
        kind: "meeting",
        date: "2027-06-02",
        start_time: "12:05",
        end_time: "13:05",
      },
    ],
    free_count: 4,
  },
  requests: createPage(
    createRequest("incoming", "pending"),
    createRequest("outgoing", "pending"),
    createRequest("closed", "declined"),
  ),
  meetings: ({ when }) => MEETINGS[when],
  meeting: nextMeeting,
  reviews: createPage(review),
  writtenReviews: createPage(review),
  conversations: createPage({
    partner_id: lucia.id,
    partner: lucia,
    last_message_at: createInstant(-HOUR),
    preview: null,
    last_is_mine: false,
    unread_count: 0,
  }),
  conversation: { partner: lucia, images_allowed: true, next_meeting: nextMeeting },
  messages: {
    items: [
      createMessage(1, "mia", { body: "Yo gusta" }),
      createMessage(2, "lucia", { body: "Me gusta", corrected_text: "Yo gusta" }),
      createMessage(3, "lucia", { image_key: "messages/1.jpg" }),
      createMessage(4, "lucia", { body: "I like that strumming pattern" }),
    ],
  },
  notifications: createPage({
    id: "notification",
    kind: "message",
    actor: lucia,
    meeting_id: null,
    data: { preview: "Hola" },
    created_at: createInstant(-HOUR),
    read_at: null,
  }),
  blocks: { items: [{ id: "ben", display_name: "Ben" }] },
};
