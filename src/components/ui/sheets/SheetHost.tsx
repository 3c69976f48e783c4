import { PortalProvider } from "@gorhom/portal";
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useEffect,
  useId,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { useRequiredContext } from "@/state/useRequiredContext";

const OpenSheetIdsContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(null);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const openSheetIdsState = useState<string[]>([]);
  const [openSheetIds] = openSheetIdsState;
  return (
    <OpenSheetIdsContext value={openSheetIdsState}>
      <PortalProvider>
        <View aria-hidden={openSheetIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetIdsContext>
  );
}

/** Registers the calling sheet for as long as it is mounted. */
export function useSheetRegistration(): { isTopmost: boolean } {
  const [openSheetIds, setOpenSheetIds] = useRequiredContext(OpenSheetIdsContext, "SheetHost");
  const id = useId();
  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, id]);
    return () => setOpenSheetIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOpenSheetIds]);
  return { isTopmost: openSheetIds.at(-1) === id };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
