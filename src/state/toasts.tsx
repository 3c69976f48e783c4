import { createContext, type PropsWithChildren, type ReactElement, useContext, useState } from "react";

import { useRequiredContext } from "./useRequiredContext";

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** Replaces the current toast. Null dismisses it. */
type ShowToast = (toast: Toast | null) => void;

// Two contexts, so that showing a toast does not re-render the components that can show one.
const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, "ToastProvider");
}
