import type { ReactElement } from "react";

import { configureFake, Section, type SectionProps, Select } from "./controls";
import { SAMPLE_TRANSCRIPTS } from "../sampleData/sampleTranscripts";

const TRANSCRIPTION_OUTCOMES = {
  success: "Succeeds",
  unknown: "Fails",
  noSpeech: "Hears nothing",
  modelUnavailable: "Has no on-device model",
  permissionDenied: "Is not allowed",
};

export function RecordingSection({ services: { recorder, transcriber } }: SectionProps): ReactElement {
  return (
    <Section title="Recording">
      <label>
        The next recording says
        <textarea
          rows={4}
          value={recorder.spokenText}
          onChange={(event) => configureFake(recorder, { spokenText: event.target.value })}
        />
      </label>
      <div className="row">
        {Object.entries(SAMPLE_TRANSCRIPTS).map(([title, spokenText]) => (
          <button key={title} onClick={() => configureFake(recorder, { spokenText })}>
            {title}
          </button>
        ))}
      </div>
      <Select
        label="Transcription"
        value={transcriber.failureReason ?? "success"}
        optionLabels={TRANSCRIPTION_OUTCOMES}
        onChange={(outcome) =>
          configureFake(transcriber, { failureReason: outcome === "success" ? null : outcome })
        }
      />
      <div className="row">
        <button onClick={() => recorder.interruptRecording()}>Receive a call</button>
        <button
          onClick={() =>
            configureFake(transcriber, {
              installedLocales: [],
              downloadableLocales: ["en-GB", "en-US", "de-DE"],
            })
          }
        >
          Require a language download
        </button>
      </div>
    </Section>
  );
}
