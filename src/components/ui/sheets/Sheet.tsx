import { Portal } from "@gorhom/portal";
import { usePathname } from "expo-router";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import { Keyboard } from "react-native";

import { useAndroidBackHandler } from "@/hooks/useAndroidBackHandler";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useShowToast } from "@/state/toasts";
import { useRequiredContext } from "@/state/useRequiredContext";
import { getSheetTheme, ThemeContext, useTheme } from "@/theme/theme";

import { SheetFrame } from "./SheetFrame";
import { useSheetRegistration } from "./SheetHost";
import { Button } from "../Button";
import { Text } from "../Text";

export interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose(): void;
}

interface SheetOptions {
  /** Set it for a multiline input or a picker wheel. Only the handle then drags the sheet. */
  hasScrollingControl?: boolean;
}

const SetHasUnsavedChangesContext = createContext<((hasUnsavedChanges: boolean) => void) | null>(null);

/** Sheets are drawn above the navigator, so one would cover the screen that a notification opens. */
function useCloseOnNavigation(canClose: boolean, onClose: () => void): void {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const closeSheet = useEffectEvent(onClose);
  const shouldClose = canClose && pathname !== initialPathname;
  useEffect(() => {
    if (shouldClose) closeSheet();
  }, [shouldClose]);
}

/**
 * A bottom sheet that is open for as long as it is mounted.
 * `children` render through a portal, one commit late. Keep the state of a text input in a child component:
 * a value that arrives late moves the caret.
 */
export function Sheet({
  title,
  hasScrollingControl = false,
  onClose,
  children,
}: PropsWithChildren<SheetProps & SheetOptions>): ReactElement {
  const theme = getSheetTheme(useTheme());
  const showToast = useShowToast();
  const { isTopmost } = useSheetRegistration();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = hasUnsavedChanges ? (): void => setIsConfirmingClose(true) : onClose;

  useAndroidBackHandler(requestClose);
  useCloseOnNavigation(isTopmost && !hasUnsavedChanges, onClose);
  useAnnouncement(title);
  useEffect(() => {
    // Either would cover the sheet's buttons.
    Keyboard.dismiss();
    showToast(null);
  }, [showToast]);

  return (
    <>
      <Portal>
        <ThemeContext value={theme}>
          <SheetFrame
            title={title}
            isTopmost={isTopmost}
            canSwipeToClose={!hasUnsavedChanges}
            hasScrollingControl={hasScrollingControl}
            onRequestClose={requestClose}
          >
            <SetHasUnsavedChangesContext value={setHasUnsavedChanges}>{children}</SetHasUnsavedChangesContext>
          </SheetFrame>
        </ThemeContext>
      </Portal>
      {isConfirmingClose && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingClose(false)} />
      )}
    </>
  );
}

/** Makes the enclosing sheet ask before it closes while `hasUnsavedChanges` is true. */
export function useSheetCloseGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = useRequiredContext(SetHasUnsavedChangesContext, "Sheet");
  useEffect(() => setHasUnsavedChanges(hasUnsavedChanges), [setHasUnsavedChanges, hasUnsavedChanges]);
}

export function DiscardChangesSheet({
  onDiscard,
  onClose,
}: {
  onDiscard(): void;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet title="Discard your changes?" onClose={onClose}>
      <Text color="textSecondary">What you entered hasn’t been saved.</Text>
      <Button variant="danger" label="Discard changes" onPress={onDiscard} />
      <Button variant="secondary" label="Keep editing" onPress={onClose} />
    </Sheet>
  );
}
