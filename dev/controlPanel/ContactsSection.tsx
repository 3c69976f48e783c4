import type { ReactElement } from "react";

import { configureFake, Section, type SectionProps, Toggle } from "./controls";
import { generateContacts, SAMPLE_CONTACTS } from "../sampleData/sampleContacts";

const SLOW_ADDRESS_BOOK = {
  contacts: SAMPLE_CONTACTS.map((contact) => ({ ...contact, photoUri: contact.id })),
  readDelayMs: 4000,
};

export function ContactsSection({ services: { contactSource } }: SectionProps): ReactElement {
  return (
    <Section title="Address book">
      <div className="row">
        <button onClick={() => configureFake(contactSource, { contacts: SAMPLE_CONTACTS })}>
          Sample contacts
        </button>
        <button onClick={() => configureFake(contactSource, { contacts: generateContacts(2000) })}>
          2,000 contacts
        </button>
        <button onClick={() => configureFake(contactSource, { contacts: [] })}>No contacts</button>
        <button onClick={() => configureFake(contactSource, SLOW_ADDRESS_BOOK)}>
          Slow, with unreadable photos
        </button>
      </div>
      <Toggle
        label="Limited access"
        isOn={contactSource.isAccessLimited}
        onChange={(isAccessLimited) => configureFake(contactSource, { isAccessLimited })}
      />
      <Toggle
        label="One unreadable contact"
        isOn={contactSource.unreadableCount > 0}
        onChange={(isOn) => configureFake(contactSource, { unreadableCount: isOn ? 1 : 0 })}
      />
      <Toggle
        label="Reading contacts fails"
        isOn={contactSource.isListingFailing}
        onChange={(isListingFailing) => configureFake(contactSource, { isListingFailing })}
      />
      <p>{contactSource.contacts.length} contacts. A change shows when the Contacts screen next opens.</p>
    </Section>
  );
}
