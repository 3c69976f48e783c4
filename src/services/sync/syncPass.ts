import { chunk, limitAsync } from "es-toolkit";

import type { CloudListing } from "@/domain/sync/cloudFiles";
import type { SyncProgress } from "@/domain/sync/syncStatus";

import type { CloudSession } from "./cloudSession";
import { type PassResult, recordFailure } from "./passResult";
import type { ServiceContext } from "../serviceContext";

/**
 * One batch is one transaction, so this bounds how long a save waits for the database. A smaller batch slows a
 * large first sync: ids are random, so each commit rewrites most pages of every index.
 */
const BATCH_SIZE = 1_000;
const MAX_CONCURRENT_FILE_COUNT = 8;

export interface PassOptions {
  signal: AbortSignal;
  onProgress(progress: SyncProgress): void;
}

/** What the steps of one pass share. */
export interface SyncPass extends PassOptions {
  context: ServiceContext;
  cloud: CloudSession;
  listing: CloudListing;
  deleteAllRequestedAt: number | null;
  result: PassResult;
}

/** Runs `task` for each item. A failure is recorded, and affects no other item. */
export async function processFiles<Item>(
  pass: SyncPass,
  items: readonly Item[],
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const runTask = limitAsync(task, MAX_CONCURRENT_FILE_COUNT);
  await Promise.all(items.map((item) => runTask(item).catch((error) => recordFailure(pass.result, error))));
}

export async function processBatches<Item>(
  pass: SyncPass,
  items: readonly Item[],
  task: (batch: Item[]) => Promise<void>,
  batchSize = BATCH_SIZE,
): Promise<void> {
  for (const [index, batch] of chunk(items, batchSize).entries()) {
    if (pass.signal.aborted) return;
    pass.onProgress({ completedCount: index * batchSize, totalCount: items.length });
    await task(batch);
  }
}
