import { randomUUID } from "node:crypto";

import { createOnDeviceExtractor } from "@/services/extraction/createOnDeviceExtractor";
import type { Adapters } from "@/services/interfaces/adapters";
import type { PermissionStatus } from "@/services/interfaces/permission";

import { openNodeSqlConnection } from "./nodeSqlConnection";
import { createFakeAdapters, type FakeAdapters } from "../../dev/createFakeAdapters";
import { createFakeClock, createFakeLogger, type FakeLogger } from "../../dev/fakeSystem";

export type TestAdapters = FakeAdapters & Adapters & { logger: FakeLogger };

export interface TestAdapterOptions {
  /** A local time. The default is Saturday 9 January 2027 at noon. */
  now?: string;
  /** The initial status of every permission. */
  permissionStatus?: PermissionStatus;
  /** Stores the database in this file instead of in memory. */
  databasePath?: string;
}

/** Creates one simulated phone. Its database and files survive a restart of the services. */
export function createTestAdapters({
  now = "2027-01-09T12:00",
  permissionStatus = "granted",
  databasePath,
}: TestAdapterOptions = {}): TestAdapters {
  const fakes = createFakeAdapters(createFakeClock(new Date(now)));
  for (const { permission } of [fakes.recorder, fakes.transcriber, fakes.scheduler, fakes.contactSource]) {
    permission.setStatus(permissionStatus);
  }
  fakes.photoPicker.cameraPermission.setStatus(permissionStatus);

  return {
    ...fakes,
    extractor: createOnDeviceExtractor(),
    idGenerator: { generateId: () => randomUUID() },
    logger: createFakeLogger(),
    openSqlConnection: databasePath
      ? async () => openNodeSqlConnection(databasePath)
      : createMemoryDatabase(),
  };
}

function createMemoryDatabase(): Adapters["openSqlConnection"] {
  // Closing an in-memory database would discard it.
  const connection = { ...openNodeSqlConnection(":memory:"), close: () => Promise.resolve() };
  return async () => connection;
}
