import { memo, type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Ellipse, G, LinearGradient, Mask, RadialGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/theme/theme";

const VIEW_BOX = { width: 390, height: 844 };

function BackgroundShapes(): ReactElement {
  const { colors, gradients } = useTheme();
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0.3" y2="1">
          <Stop offset="0" stopColor={colors.background} />
          <Stop offset="1" stopColor={colors.backgroundEnd} />
        </LinearGradient>
        {gradients.map(({ color, opacity }, index) => (
          <RadialGradient key={color} id={`${id}${index}`}>
            <Stop offset="0" stopColor={color} stopOpacity={opacity} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect {...VIEW_BOX} fill={`url(#${id})`} />
      {gradients.map(({ color, cx, cy, rx, ry }, index) => (
        <Ellipse key={color} cx={cx} cy={cy} rx={rx} ry={ry} fill={`url(#${id}${index})`} />
      ))}
    </>
  );
}

export const Background = memo(function Background(): ReactElement {
  return (
    <View aria-hidden style={[styles.layer, StyleSheet.absoluteFill]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        preserveAspectRatio="none"
      >
        <BackgroundShapes />
      </Svg>
    </View>
  );
});

interface BackgroundFadeProps {
  /** The edge of its parent that the strip lies on, and where it is opaque. */
  edge: "top" | "bottom";
  height: number;
  /** The distance from the top of the screen to the top of the strip. */
  screenY: number;
  screenHeight: number;
}

/** Redraws a strip of the background above the content, fading from opaque to transparent. */
export const BackgroundFade = memo(function BackgroundFade({
  edge,
  height,
  screenY,
  screenHeight,
}: BackgroundFadeProps): ReactElement {
  const gradientId = useId();
  const maskId = useId();
  const scale = VIEW_BOX.height / screenHeight;
  const strip = { x: 0, y: screenY * scale, width: VIEW_BOX.width, height: height * scale };

  return (
    <View aria-hidden style={[styles.layer, { [edge]: 0, height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${strip.y} ${strip.width} ${strip.height}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            x2="0"
            y1={edge === "top" ? 0 : 1}
            y2={edge === "top" ? 1 : 0}
          >
            <Stop offset="0.2" stopColor="white" />
            <Stop offset="1" stopColor="white" stopOpacity={0} />
          </LinearGradient>
          <Mask id={maskId} maskUnits="userSpaceOnUse" {...strip}>
            <Rect {...strip} fill={`url(#${gradientId})`} />
          </Mask>
        </Defs>
        <G mask={`url(#${maskId})`}>
          <BackgroundShapes />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
