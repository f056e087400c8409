export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { small: 8, input: 12, button: 14, row: 16, sheet: 22, pill: 999 };

export const size = {
  border: 1,
  thickBorder: 2,
  bar: 6,
  badge: 20,
  smallAvatar: 28,
  chip: 34,
  tile: 40,
  touch: 44,
  button: 48,
  action: 56,
  header: 64,
  portrait: 88,
  thumbnail: 104,
  picture: 220,
  panel: 280,
  timePicker: 400,
  datePicker: 456,
  rail: 220,
  dialog: 460,
  content: 620,
};

export const breakpoint = { narrowWidth: 360, wideWidth: 900, shortHeight: 700 };

export const iconSize = { sm: 14, md: 18, lg: 22, xl: 28, xxl: 40 };

export const opacity = { pressed: 0.7, disabled: 0.45 };

export const DISPLAY_FONT = "Baloo2ExtraBold";

export const typography = {
  caption: { fontSize: 12, lineHeight: 16 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "700",
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  small: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  lead: { fontSize: 17, lineHeight: 23, fontWeight: "700" },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  display: { fontSize: 26, lineHeight: 36, fontFamily: DISPLAY_FONT },
  hero: { fontSize: 34, lineHeight: 46, fontFamily: DISPLAY_FONT },
};
