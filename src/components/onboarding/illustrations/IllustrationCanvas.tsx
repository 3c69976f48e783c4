import { type PropsWithChildren, type ReactElement, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

export const CANVAS_WIDTH = 350;
export const CANVAS_HEIGHT = 320;
const MAX_SCALE = 1.1;

/** Lays `children` out at a fixed size, and scales them to the available space. It is decorative. */
export function IllustrationCanvas({ children }: PropsWithChildren): ReactElement {
  const [scale, setScale] = useState<number | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT, MAX_SCALE));
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.container}>
      {scale !== null && <View style={[styles.canvas, { transform: [{ scale }] }]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 140, alignItems: "center", justifyContent: "center" },
  canvas: {
    position: "absolute",
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
