export const lightColors = {
  textPrimary: "rgba(33,30,41,0.94)",
  textSecondary: "rgba(33,30,41,0.70)",
  /** Too faint for text. */
  iconMuted: "rgba(33,30,41,0.40)",
  divider: "rgba(33,30,41,0.09)",
  outline: "rgba(33,30,41,0.16)",
  surface: "rgba(255,255,255,0.46)",
  surfaceBorder: "rgba(255,255,255,0.75)",
  controlFill: "rgba(255,255,255,0.58)",
  selectedFill: "rgba(255,255,255,0.94)",
  fieldFill: "rgba(255,255,255,0.58)",
  fieldBorder: "rgba(255,255,255,0.75)",
  tabBarFill: "rgba(255,255,255,0.72)",
  tabBarOpaqueFill: "rgba(252,251,253,0.97)",
  sheetBackground: "#F7F4F7",
  backdrop: "rgba(33,30,41,0.42)",
  primaryStart: "#3B3644",
  primary: "#26222E",
  onPrimary: "#F7F5FA",
  onTint: "rgba(33,30,41,0.94)",
  switchThumb: "#FFFFFF",
  danger: "#8F382D",
  recording: "#F08878",
  background: "#FAF6F2",
  backgroundEnd: "#E9EEF3",
  shadow: "rgba(58,48,76,0.10)",
  strongShadow: "rgba(38,34,46,0.28)",
};

export type Colors = typeof lightColors;

/** White fills would vanish on a sheet's nearly white background. */
export const lightSheetColors: Colors = {
  ...lightColors,
  surface: "rgba(255,255,255,0.80)",
  surfaceBorder: "transparent",
  controlFill: "rgba(33,30,41,0.06)",
  fieldFill: "rgba(33,30,41,0.055)",
  fieldBorder: "transparent",
};

export const darkColors: Colors = {
  textPrimary: "rgba(247,245,250,0.96)",
  textSecondary: "rgba(247,245,250,0.70)",
  iconMuted: "rgba(247,245,250,0.38)",
  divider: "rgba(255,255,255,0.09)",
  outline: "rgba(255,255,255,0.18)",
  surface: "rgba(255,255,255,0.07)",
  surfaceBorder: "rgba(255,255,255,0.12)",
  controlFill: "rgba(255,255,255,0.10)",
  selectedFill: "rgba(255,255,255,0.18)",
  fieldFill: "rgba(255,255,255,0.08)",
  fieldBorder: "transparent",
  tabBarFill: "rgba(40,37,48,0.82)",
  tabBarOpaqueFill: "rgba(40,37,48,0.98)",
  sheetBackground: "#201D27",
  backdrop: "rgba(0,0,0,0.60)",
  primaryStart: "#FFFFFF",
  primary: "#E4E0EA",
  onPrimary: "#211E29",
  onTint: "rgba(33,30,41,0.94)",
  switchThumb: "#FFFFFF",
  danger: "#F2A398",
  recording: "#F08878",
  background: "#131118",
  backgroundEnd: "#131118",
  shadow: "rgba(0,0,0,0.22)",
  strongShadow: "rgba(0,0,0,0.45)",
};

/** Each tint marks one kind of detail, in both schemes. */
export const tints = {
  name: "#F0C4CB",
  birthday: "#F6D9B8",
  interest: "#D5CAEE",
  trip: "#BBD5EC",
  followUp: "#C2DCC9",
};

export type Tint = keyof typeof tints;

const GROUP_COLORS = ["#5E9478", "#C4766A", "#5C88B4", "#8672C0", "#B8893F"];

function selectColorById(palette: readonly string[], id: string): string | undefined {
  const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return palette[hash % palette.length];
}

export function getAvatarColor(personId: string): string | undefined {
  return selectColorById(Object.values(tints), personId);
}

export function getGroupColor(groupId: string): string | undefined {
  return selectColorById(GROUP_COLORS, groupId);
}
