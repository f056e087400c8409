const SHARED_COLORS = {
  amber: "#f0b64f",
  onAmber: "#1e1604",
  white: "#ffffff",
  onWhite: "#1e2030",
  black: "#000000",
  transparent: "transparent",
  // Background and border of controls drawn over a photo or video.
  overlay: "rgba(12, 12, 18, 0.72)",
  lightOverlay: "rgba(12, 12, 18, 0.28)",
  overlayLine: "rgba(255, 255, 255, 0.24)",
};

export const PALETTES = {
  dark: {
    ...SHARED_COLORS,
    page: "#13141f",
    card: "#1b1d2b",
    inset: "#252839",
    line: "#2f3347",
    outline: "#757a94",
    text: "#f5efe4",
    muted: "#a3a1b5",
    amberText: "#f0b64f",
    amberGraphic: "#f0b64f",
    amberTint: "#322b26",
    amberLine: "#82653a",
    teal: "#5cc4b0",
    onTeal: "#0b1f1b",
    tealTint: "#1d2d33",
    tealLine: "#3a726c",
    alert: "#f2838c",
    onAlert: "#26090c",
    alertTint: "#32242e",
    alertLine: "#834c56",
  },
  light: {
    ...SHARED_COLORS,
    page: "#f8f4ec",
    card: "#ffffff",
    inset: "#f0eadd",
    line: "#e4ddcd",
    outline: "#847f6e",
    text: "#1e2030",
    muted: "#5f6073",
    amberText: "#80550a",
    amberGraphic: "#b97c0c",
    amberTint: "#fbeed3",
    amberLine: "#d3b377",
    teal: "#1c6b5e",
    onTeal: "#ffffff",
    tealTint: "#dfeee8",
    tealLine: "#83b0a5",
    alert: "#ad3343",
    onAlert: "#ffffff",
    alertTint: "#fae6e4",
    alertLine: "#d69a9f",
  },
};

export const GRADIENTS = {
  meeting: ["#0f766e", "#4f46e5"],
  milestone: ["#c2410c", "#be185d"],
};

export const FLOATING_SHADOW = { boxShadow: "0 8px 24px rgba(0, 0, 0, 0.28)" };
