import { mapValues } from "es-toolkit";

import { RECORD_TYPES, type TypedRecord } from "@/domain/records/records";
import { recordTables } from "@/services/database/schema/recordTables";
import type { Adapters } from "@/services/interfaces/adapters";
import { removeMediaFilesOfDeletedIds } from "@/services/records/mediaCleanup";
import { createServiceContext } from "@/services/serviceContext";
import { createSyncEngine } from "@/services/sync/syncEngine";

import { createDriveReplica } from "./driveReplica";
import { type Environment, MAX_CLOCK_SKEW_MS } from "./environment";
import { createTestAdapters } from "../../support/createTestAdapters";

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;

/** Simulates a killed process: from the chosen step on, no call reaches the database, the files or the drive. */
function createCrashInjector() {
  let remainingStepCount = Infinity;

  function interceptCalls<Adapter extends object>(adapter: Adapter): Adapter {
    return mapValues(adapter, (member) => {
      if (typeof member !== "function") return member;
      return async (...parameters: unknown[]) => {
        // ROLLBACK stands in for the recovery that SQLite performs when the database is opened again.
        if (parameters[0] !== "ROLLBACK" && --remainingStepCount < 0) throw new Error("Simulated crash");
        return member(...parameters);
      };
    }) as Adapter;
  }

  return {
    interceptCalls,
    hasCrashed: () => remainingStepCount < 0,
    scheduleCrash(stepCount: number) {
      remainingStepCount = stepCount;
    },
  };
}

/** The part of a launch that concerns sync. */
async function startSyncServices(adapters: Adapters) {
  const context = await createServiceContext(adapters);
  await removeMediaFilesOfDeletedIds(context);
  return { ...context, sync: createSyncEngine(context) };
}

/** Runs the real engine on real SQLite, with a skewed clock and a faulty drive. */
export async function startSimulatedDevice(environment: Environment) {
  const { random } = environment;
  const clockSkewMs = random.drawItem([0, random.drawInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS)]);
  const crashInjector = createCrashInjector();
  const replica = createDriveReplica(environment);
  const fakes = createTestAdapters();
  const connection = await fakes.openSqlConnection();

  /** A local write is not atomic, so a crash can leave half a file. */
  const fileStore = crashInjector.interceptCalls(fakes.fileStore);
  async function writeBytes(name: string, bytes: Uint8Array) {
    await fileStore.writeBytes(name, bytes.slice(0, bytes.length / 2));
    await fileStore.writeBytes(name, bytes);
  }

  const adapters: Adapters = {
    ...fakes,
    clock: { now: () => new Date(environment.timeMs + clockSkewMs) },
    idGenerator: environment,
    network: { ...fakes.network, isOnline: async () => replica.state.isOnline },
    cloudStore: crashInjector.interceptCalls(replica.cloudStore),
    fileStore: { ...fileStore, writeBytes },
    openSqlConnection: async () => ({ ...crashInjector.interceptCalls(connection), close: connection.close }),
  };
  // Inspects the same database, unaffected by crashes.
  const { database } = await createServiceContext(fakes);

  const device = {
    services: await startSyncServices(adapters),
    connection,
    crashInjector,
    fakes,
    replica,

    async restart() {
      await device.services.sync.stop();
      crashInjector.scheduleCrash(Infinity);
      device.services = await startSyncServices(adapters);
      await device.services.sync.syncNow();
    },

    async readRecords() {
      const typedRecords = new Map<string, TypedRecord>();
      for (const type of RECORD_TYPES) {
        for (const record of await database.read((db) => db.select().from(recordTables[type]))) {
          typedRecords.set(record.id, { type, record } as TypedRecord);
        }
      }
      return typedRecords;
    },
  };
  await device.services.sync.syncNow();
  return device;
}
