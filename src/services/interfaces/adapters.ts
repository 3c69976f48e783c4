import type { ArchiveStore } from "./archiveStore";
import type { AudioPlayer } from "./audioPlayer";
import type { Authenticator } from "./authenticator";
import type { CloudStore } from "./cloudStore";
import type { ContactSource } from "./contactSource";
import type { Extractor } from "./extractor";
import type { FileStore } from "./fileStore";
import type { PhotoPicker } from "./photoPicker";
import type { Recorder } from "./recorder";
import type { Scheduler } from "./scheduler";
import type { SqlConnection } from "./sqlConnection";
import type {
  AppLifecycle,
  Clock,
  FlagStore,
  IdGenerator,
  Localization,
  Logger,
  Network,
  SystemUi,
} from "./system";
import type { Transcriber } from "./transcriber";

/** Every capability that an entry point supplies. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  appVersion: string;
  archiveStore: ArchiveStore;
  audioPlayer: AudioPlayer;
  authenticator: Authenticator;
  clock: Clock;
  cloudStore: CloudStore;
  contactSource: ContactSource;
  extractor: Extractor;
  fileStore: FileStore;
  flagStore: FlagStore;
  idGenerator: IdGenerator;
  localization: Localization;
  logger: Logger;
  network: Network;
  openSqlConnection(): Promise<SqlConnection>;
  photoPicker: PhotoPicker;
  recorder: Recorder;
  scheduler: Scheduler;
  systemUi: SystemUi;
  transcriber: Transcriber;
}
