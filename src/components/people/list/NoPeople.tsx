import { router } from "expo-router";
import type { ReactElement } from "react";

import { DraftsCard } from "../../notes/DraftsCard";
import { UnassignedNotesCard } from "../../notes/UnassignedNotesCard";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";

export function NoPeople(): ReactElement {
  return (
    <>
      <DraftsCard />
      <UnassignedNotesCard />
      <EmptyState icon="happy-outline" title="No people yet — tap the mic after you meet someone">
        <Button variant="link" label="Add manually" onPress={() => router.navigate("/people/new")} />
      </EmptyState>
    </>
  );
}
