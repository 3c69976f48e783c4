import type { ReactElement } from "react";

import { ContactImport } from "@/components/contacts/ContactImport";
import { ContactsHeader } from "@/components/contacts/ContactsHeader";
import { ContactsPermissionPrompt } from "@/components/contacts/ContactsPermissionPrompt";
import { Screen } from "@/components/ui/Screen";
import { usePermissionStatus } from "@/state/permissions";

export default function ContactsRoute(): ReactElement {
  const status = usePermissionStatus("contacts");
  if (status === undefined) return <Screen header={<ContactsHeader />} />;
  if (status !== "granted") return <ContactsPermissionPrompt isBlocked={status === "blocked"} />;
  return <ContactImport />;
}
