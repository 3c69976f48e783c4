import type { PropsWithChildren, ReactElement } from "react";

import { EmptyState } from "../ui/EmptyState";

export function EmptyGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <EmptyState
      icon="people-outline"
      tint="followUp"
      title="No one in this group yet"
      message="Add people now, or mention the group in your next note."
    >
      {children}
    </EmptyState>
  );
}
