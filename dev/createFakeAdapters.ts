import type { Adapters } from "@/services/interfaces/adapters";
import type { PermissionStatus } from "@/services/interfaces/permission";

import { createFakeArchiveStore, type FakeArchiveStore } from "./fakeArchiveStore";
import { createFakeAudioPlayer } from "./fakeAudioPlayer";
import { createFakeAuthenticator, type FakeAuthenticator } from "./fakeAuthenticator";
import { createFakeCloudStore, type FakeCloudStore } from "./fakeCloudStore";
import { createFakeContactSource, type FakeContactSource } from "./fakeContactSource";
import { createFakeFileStore, type FakeFileStore } from "./fakeFileStore";
import { createFakePermission } from "./fakePermission";
import { createFakePhotoPicker, type FakePhotoPicker } from "./fakePhotoPicker";
import { createFakeRecorder, type FakeRecorder } from "./fakeRecorder";
import { createFakeScheduler, type FakeScheduler } from "./fakeScheduler";
import {
  createFakeAppLifecycle,
  createFakeFlagStore,
  createFakeLocalization,
  createFakeNetwork,
  createFakeSystemUi,
  type FakeAppLifecycle,
  type FakeClock,
  type FakeLocalization,
  type FakeNetwork,
  type FakeSystemUi,
} from "./fakeSystem";
import { createFakeTranscriber, type FakeTranscriber } from "./fakeTranscriber";

/** The adapters that the preview and the tests both replace. Each adds a real database and extractor. */
export interface FakeAdapters extends Omit<
  Adapters,
  "extractor" | "idGenerator" | "logger" | "openSqlConnection"
> {
  appLifecycle: FakeAppLifecycle;
  archiveStore: FakeArchiveStore;
  authenticator: FakeAuthenticator;
  clock: FakeClock;
  cloudStore: FakeCloudStore;
  contactSource: FakeContactSource;
  fileStore: FakeFileStore;
  localization: FakeLocalization;
  network: FakeNetwork;
  photoPicker: FakePhotoPicker;
  recorder: FakeRecorder;
  scheduler: FakeScheduler;
  systemUi: FakeSystemUi;
  transcriber: FakeTranscriber;
}

/** Creates the map behind a fake. The preview's maps survive a page reload. */
export type MapFactory = <Value>(name: string) => Map<string, Value>;

export function createFakeAdapters(clock: FakeClock, createMap: MapFactory = () => new Map()): FakeAdapters {
  const statuses = createMap<PermissionStatus>("permissions");
  const fileStore = createFakeFileStore(createMap("files"));
  const network = createFakeNetwork();

  return {
    appLifecycle: createFakeAppLifecycle(),
    appVersion: "1.0.0-dev",
    archiveStore: createFakeArchiveStore(fileStore),
    audioPlayer: createFakeAudioPlayer(),
    authenticator: createFakeAuthenticator(),
    clock,
    cloudStore: createFakeCloudStore(createMap("cloudFiles"), network, clock),
    contactSource: createFakeContactSource(createFakePermission("contacts", statuses)),
    fileStore,
    flagStore: createFakeFlagStore(createMap("flags")),
    localization: createFakeLocalization(),
    network,
    photoPicker: createFakePhotoPicker(createFakePermission("camera", statuses)),
    recorder: createFakeRecorder(fileStore, createFakePermission("microphone", statuses)),
    scheduler: createFakeScheduler(
      createFakePermission("notifications", statuses),
      clock,
      createMap("notifications"),
    ),
    systemUi: createFakeSystemUi(),
    transcriber: createFakeTranscriber(fileStore, createFakePermission("speech", statuses)),
  };
}
