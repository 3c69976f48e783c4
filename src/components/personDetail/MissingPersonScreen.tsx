import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";

export function MissingPersonScreen(): ReactElement {
  return (
    <ScrollScreen
      header={<ScreenHeader hasBackButton />}
      footer={<Button label="Go to People" onPress={() => router.dismissTo("/")} />}
    >
      <EmptyState
        icon="leaf-outline"
        tint="followUp"
        title="This person is no longer in Afterword"
        message="They were deleted or merged with someone else, here or on another phone."
      />
    </ScrollScreen>
  );
}
