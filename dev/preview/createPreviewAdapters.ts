import { idGenerator } from "@/platform/idGenerator";
import { createOnDeviceExtractor } from "@/services/extraction/createOnDeviceExtractor";
import type { Adapters } from "@/services/interfaces/adapters";
import type { Services } from "@/services/startServices";

import { downloadArchive, pickBrowserArchives } from "./browserArchives";
import { openPreviewSqlConnection } from "./databaseFaults";
import { PersistentMap } from "./PersistentMap";
import { pickBrowserPhoto } from "./pickBrowserPhoto";
import { createFakeAdapters, type FakeAdapters } from "../createFakeAdapters";
import type { FakeClock } from "../fakeSystem";
import { SAMPLE_CONTACTS } from "../sampleData/sampleContacts";

/** The running services, with the controls of their fakes. */
export type PreviewServices = Services & FakeAdapters;

const TRANSCRIPTION_WORD_DELAY_MS = 45;

/** A running clock that keeps the offset set in the control panel. */
function createOffsetClock(): FakeClock {
  const state = new PersistentMap<number>("clock");
  return {
    now: () => new Date(Date.now() + (state.get("offsetMs") ?? 0)),
    setTime: (time) => void state.set("offsetMs", time.getTime() - Date.now()),
  };
}

export function createPreviewAdapters(): FakeAdapters & Adapters {
  const fakes = createFakeAdapters(createOffsetClock(), (name) => new PersistentMap(name));
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
  fakes.localization.setLocaleInfo({ locale, uses24HourClock: !hour12 });
  fakes.photoPicker.pickPhoto = pickBrowserPhoto;
  fakes.contactSource.contacts = SAMPLE_CONTACTS;
  fakes.transcriber.wordDelayMs = TRANSCRIPTION_WORD_DELAY_MS;
  fakes.archiveStore.onShare = downloadArchive;
  fakes.archiveStore.onPick = pickBrowserArchives;

  return {
    ...fakes,
    extractor: createOnDeviceExtractor(),
    idGenerator,
    logger: { logError: (operation, error) => console.info(`${operation} failed`, error) },
    openSqlConnection: openPreviewSqlConnection,
  };
}
