import { GolosText_400Regular } from "@expo-google-fonts/golos-text/400Regular";
import { GolosText_500Medium } from "@expo-google-fonts/golos-text/500Medium";
import { GolosText_600SemiBold } from "@expo-google-fonts/golos-text/600SemiBold";
import type { TextStyle } from "react-native";

export const fontAssets = { GolosText_400Regular, GolosText_500Medium, GolosText_600SemiBold };

const REGULAR = "GolosText_400Regular";
const MEDIUM = "GolosText_500Medium";
const SEMIBOLD = "GolosText_600SemiBold";

export const typography = {
  timer: {
    fontFamily: SEMIBOLD,
    fontSize: 64,
    lineHeight: 72,
    letterSpacing: -2,
    fontVariant: ["tabular-nums"],
  },
  title: { fontFamily: SEMIBOLD, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  heading: { fontFamily: SEMIBOLD, fontSize: 20, lineHeight: 25, letterSpacing: -0.5 },
  rowTitle: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 21, letterSpacing: -0.25 },
  lead: { fontFamily: REGULAR, fontSize: 17, lineHeight: 25 },
  field: { fontFamily: REGULAR, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  chip: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 18, letterSpacing: -0.1 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: MEDIUM, fontSize: 11.5, lineHeight: 15, letterSpacing: -0.1 },
  tab: { fontFamily: MEDIUM, fontSize: 11, lineHeight: 14, letterSpacing: -0.15 },
  overline: {
    fontFamily: SEMIBOLD,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
