import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { spacing } from "@/theme/layout";

import { ScreenFooter, useScreenInsets } from "./Screen";

/** A `ScreenFooter` that stays above the keyboard. */
export function StickyFooter({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useScreenInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom - spacing.gap }}>
      <ScreenFooter>{children}</ScreenFooter>
    </KeyboardStickyView>
  );
}
