/** Palette keys for each `tone` prop: a tinted style, and a solid style for selected elements. */
export const TONES = {
  neutral: { tint: "inset", border: "line", text: "text", solid: "amber", onSolid: "onAmber" },
  amber: {
    tint: "amberTint",
    border: "amberLine",
    text: "amberText",
    solid: "amber",
    onSolid: "onAmber",
  },
  teal: { tint: "tealTint", border: "tealLine", text: "teal", solid: "teal", onSolid: "onTeal" },
  alert: {
    tint: "alertTint",
    border: "alertLine",
    text: "alert",
    solid: "alert",
    onSolid: "onAlert",
  },
};
