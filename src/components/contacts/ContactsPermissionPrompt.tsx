import type { ReactElement } from "react";

import { useRequestPermission } from "@/state/permissions";
import { useOpenSystemSettings } from "@/state/system";

import { ContactsHeader } from "./ContactsHeader";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScrollScreen } from "../ui/ScrollScreen";

export function ContactsPermissionPrompt({ isBlocked }: { isBlocked: boolean }): ReactElement {
  const requestPermission = useRequestPermission();
  const openSystemSettings = useOpenSystemSettings();

  if (isBlocked) {
    return (
      <ScrollScreen
        header={<ContactsHeader />}
        footer={<Button label="Open Settings" onPress={openSystemSettings.mutate} />}
      >
        <EmptyState
          icon="lock-closed-outline"
          title="Access to contacts is off"
          message="Allow Afterword to read your contacts in your phone’s settings, then come back here."
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={<ContactsHeader />}
      footer={<Button label="Choose from contacts" onPress={() => requestPermission.mutate("contacts")} />}
    >
      <EmptyState
        icon="people-outline"
        title="Start with people you know"
        message="You choose who comes in. Afterword reads only names, nicknames, birthdays and photos, and never changes your contacts."
      />
    </ScrollScreen>
  );
}
