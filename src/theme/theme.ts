import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { type BackgroundGradient, darkGradients, lightGradients, recordingGradients } from "./backgrounds";
import { type Colors, darkColors, lightColors, lightSheetColors } from "./colors";

export interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
  gradients: BackgroundGradient[];
}

const lightTheme: Theme = { scheme: "light", colors: lightColors, gradients: lightGradients };
const lightSheetTheme: Theme = { ...lightTheme, colors: lightSheetColors };
const darkTheme: Theme = { scheme: "dark", colors: darkColors, gradients: darkGradients };

/** The Record screen is dark in both schemes. */
export const recordingTheme: Theme = {
  scheme: "dark",
  colors: { ...darkColors, background: "#0B0A0E", backgroundEnd: "#0B0A0E" },
  gradients: recordingGradients,
};

export const ThemeContext = createContext(lightTheme);

export function getSheetTheme({ scheme }: Theme): Theme {
  return scheme === "light" ? lightSheetTheme : darkTheme;
}

export function useSystemTheme(): Theme {
  return useColorScheme() === "dark" ? darkTheme : lightTheme;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
