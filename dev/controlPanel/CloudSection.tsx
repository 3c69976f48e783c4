import { findKey } from "es-toolkit";
import type { ReactElement } from "react";

import { formatCount } from "@/domain/text/formatText";

import { Section, type SectionProps, Select } from "./controls";
import { FAKE_CLOUD_LOCATIONS, type FakeCloudMode } from "../fakeCloudStore";

const MODE_LABELS: Record<FakeCloudMode, string> = {
  available: "Works",
  uploading: "Is still uploading",
  full: "Is full",
  timeout: "Times out",
  accessLost: "Refuses access",
  unavailable: "Is not set up",
};

const LOCATION_LABELS: Record<keyof typeof FAKE_CLOUD_LOCATIONS, string> = {
  iCloud: "iCloud",
  otherICloud: "Another iCloud account",
  cloudDirectory: "Android cloud directory",
  localDirectory: "Android local directory",
};

export function CloudSection({ services: { cloudStore } }: SectionProps): ReactElement {
  return (
    <Section title="Cloud">
      <Select
        label="Cloud drive"
        value={cloudStore.mode}
        optionLabels={MODE_LABELS}
        onChange={cloudStore.setMode}
      />
      <Select
        label="Cloud location"
        value={findKey(FAKE_CLOUD_LOCATIONS, ({ id }) => id === cloudStore.location.id) ?? "iCloud"}
        optionLabels={LOCATION_LABELS}
        onChange={(name) => cloudStore.setLocation(FAKE_CLOUD_LOCATIONS[name])}
      />
      <p>The drive holds {formatCount(cloudStore.files.size, "file")}.</p>
    </Section>
  );
}
