export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Text limits count Unicode code points. The migrations hold the same limits as constraints. */
export const LIMITS = {
  nameMin: 2,
  name: 40,
  bio: 500,
  languages: 12,
  passwordMin: 8,
  password: 128,
  codeDigits: 6,
  codeTries: 5,
  codeMinutes: 15,
  minimumAge: 13,
  adultAge: 18,
  oldestAge: 120,

  skills: 10,
  skillName: 40,
  skillNote: 120,
  searchText: 60,

  photos: 9,
  photoMegabytes: 10,
  photoMegapixels: 100,
  photoEdge: 1600,

  windowDays: 14,
  noticeHours: 2,
  proposalDays: 60,
  calendarDays: 366,
  pendingPerHost: 5,
  pendingInTotal: 20,
  note: 300,
  dailyMeetings: 12,

  joinEarlyMinutes: 10,
  overrunMinutes: 5,

  reviewDays: 14,
  reviewText: 1000,
  reviewTags: 3,
  attendanceFrom: 3,

  message: 2000,
  reportDetails: 1000,
  purgeDays: 30,
};
