export const APP_LANGUAGES = ["en", "es"];
export const SKILL_KINDS = ["offers", "wants"];
export const LEVELS = ["beginner", "intermediate", "expert"];
export const CATEGORIES = [
  "languages",
  "music",
  "singing",
  "business",
  "marketing",
  "technology",
  "psychology",
  "medicine",
  "cooking",
  "movement",
  "arts",
  "science",
  "life",
];
export const MINIMUM_RATINGS = ["3", "4", "4.5"];
export const SLOT_LENGTHS = [30, 45, 60];
export const BREAK_LENGTHS = [0, 10, 15, 30];
export const STAR_VALUES = [1, 2, 3, 4, 5];
export const REVIEW_TAGS = ["patient", "prepared", "clear", "encouraging", "punctual", "fun"];
export const REVIEW_ORDERS = ["newest", "highest", "lowest"];
export const REPORT_REASONS = ["spam", "abuse", "inappropriate", "underage", "other"];
