import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";

import type { Adapters } from "@/services/interfaces/adapters";

import { appLifecycle } from "./appLifecycle";
import { createArchiveStore } from "./archiveStore";
import { createAudioPlayer } from "./audio/audioPlayer";
import { createRecorder } from "./audio/recorder";
import { authenticator } from "./authenticator";
import { createCloudStore } from "./cloud/createCloudStore";
import { contactSource } from "./contactSource";
import { createFileStore } from "./files/fileStore";
import { removeTemporaryFiles } from "./files/temporaryFiles";
import { idGenerator } from "./idGenerator";
import { localization } from "./localization";
import { logger } from "./logger";
import { network } from "./network";
import { photoPicker } from "./photos/photoPicker";
import { createScheduler } from "./scheduler";
import { createTranscriber } from "./speech/transcriber";
import { openSqlConnection } from "./sqlConnection";
import { systemUi } from "./systemUi";

/** Call it once per launch: it deletes temporary files, including those of a recording in progress. */
export function createDeviceAdapters(): Omit<Adapters, "extractor"> {
  removeTemporaryFiles();
  const fileStore = createFileStore();
  return {
    appLifecycle,
    appVersion: Constants.expoConfig?.version ?? "unknown",
    archiveStore: createArchiveStore(),
    audioPlayer: createAudioPlayer(fileStore, appLifecycle),
    authenticator,
    clock: { now: () => new Date() },
    cloudStore: createCloudStore(),
    contactSource,
    fileStore,
    flagStore: AsyncStorage,
    idGenerator,
    localization,
    logger,
    network,
    openSqlConnection,
    photoPicker,
    recorder: createRecorder(fileStore),
    scheduler: createScheduler(),
    systemUi,
    transcriber: createTranscriber(fileStore),
  };
}
