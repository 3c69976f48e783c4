import type { CloudFile } from "@/domain/sync/cloudFiles";
import { type CloudStore, QuotaError } from "@/services/interfaces/cloudStore";

import type { Environment } from "./environment";
import { FAKE_CLOUD_LOCATIONS, type FakeCloudFile } from "../../../dev/fakeCloudStore";

/** One device's copy of the drive. It exchanges files with the server late, and the last upload wins. */
export function createDriveReplica(environment: Environment) {
  const { random, serverFiles } = environment;
  const files = new Map<string, FakeCloudFile>();
  const namesToUpload = new Set<string>();
  const state = { isOnline: true, isFull: false, calls: [] as string[] };

  function drawFault() {
    return random.drawBoolean(environment.faultProbability);
  }

  function truncateOnFault(bytes: Uint8Array) {
    return drawFault() ? bytes.slice(0, random.drawInteger(0, bytes.length - 1)) : bytes;
  }

  async function beginCall(method: string) {
    state.calls.push(method);
    await random.yieldMicrotasks(20);
    if (drawFault()) throw new Error(`Simulated failure: method=${method}`);
  }

  function describeFile([name, { bytes, modifiedAt }]: [string, FakeCloudFile]): CloudFile {
    const uploadState = namesToUpload.has(name) ? "uploading" : "uploaded";
    return { name, sizeBytes: bytes.length, modifiedAt, uploadState };
  }

  function copyFile(name: string, source: typeof files, target: typeof files) {
    const file = source.get(name);
    if (file) target.set(name, file);
    else target.delete(name);
  }

  /** Exchanges each file with the server, with the given probability. */
  function replicateFiles(probability: number) {
    for (const name of new Set([...namesToUpload, ...files.keys(), ...serverFiles.keys()])) {
      if (!random.drawBoolean(probability)) continue;
      if (namesToUpload.delete(name)) copyFile(name, files, serverFiles);
      else copyFile(name, serverFiles, files);
    }
  }

  const cloudStore: CloudStore = {
    directoryChooser: null,
    available: async () => true,
    getLocation: async () => FAKE_CLOUD_LOCATIONS.iCloud,
    async list() {
      await beginCall("list");
      const omissionProbability = drawFault() ? 0.5 : 0;
      return [...files].filter(() => !random.drawBoolean(omissionProbability)).map(describeFile);
    },
    async read(name) {
      await beginCall("read");
      const file = files.get(name);
      if (!file) throw new Error(`Cloud file not found: name=${name}`);
      return truncateOnFault(file.bytes);
    },
    async write(name, bytes) {
      await beginCall("write");
      if (state.isFull) throw new QuotaError("Simulated quota error");
      const timeMs = ++environment.timeMs;
      const modifiedAt = timeMs - (timeMs % environment.modificationTimeResolutionMs);
      files.set(name, { bytes: truncateOnFault(bytes), modifiedAt });
      namesToUpload.add(name);
    },
    async remove(name) {
      await beginCall("remove");
      files.delete(name);
      namesToUpload.add(name);
    },
  };

  return { cloudStore, state, replicateFiles };
}
