import { type ReactElement, useState } from "react";

import { completeOnboarding } from "@/services/settings/onboarding";

import { configureFake, Section, type SectionProps, Toggle } from "./controls";
import { restartWithFailingDatabase, statementFaults } from "../preview/databaseFaults";
import { addUnassignedNote } from "../sampleData/addUnassignedNote";
import { loadSamplePeople } from "../sampleData/loadSamplePeople";
import { withLongestTexts } from "../sampleData/longestTexts";
import { SAMPLE_PEOPLE, type SamplePerson } from "../sampleData/samplePeople";

export function DataSection({ services }: SectionProps): ReactElement {
  const [status, setStatus] = useState("A private window starts as a new user. A reload restarts the app.");

  async function loadPeople(people: SamplePerson[]): Promise<void> {
    await loadSamplePeople(services, people);
    await completeOnboarding(services);
    setStatus(`Loaded ${people.length} people.`);
  }

  return (
    <Section title="Data">
      <div className="row">
        <button onClick={() => loadPeople(SAMPLE_PEOPLE)}>Load sample people</button>
        <button onClick={() => loadPeople(SAMPLE_PEOPLE.map(withLongestTexts))}>
          Load with longest texts
        </button>
        <button onClick={() => addUnassignedNote(services)}>Receive a note for a deleted person</button>
        <button onClick={restartWithFailingDatabase}>Restart with a failing database</button>
      </div>
      <Toggle
        label="Database fails"
        isOn={statementFaults.isFailing}
        onChange={(isFailing) => configureFake(statementFaults, { isFailing })}
      />
      <p>{status}</p>
    </Section>
  );
}
