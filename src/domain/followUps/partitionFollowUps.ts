import { orderBy, partition, sortBy } from "es-toolkit";

import type { FollowUp } from "../records/records";

interface PartitionedFollowUps {
  /** Sorted by due date, with undated ones last. */
  openFollowUps: FollowUp[];
  /** The most recently completed come first. */
  doneFollowUps: FollowUp[];
}

const MAX_DATE = "9999-12-31";

export function partitionFollowUps(followUps: readonly FollowUp[]): PartitionedFollowUps {
  const [doneFollowUps, openFollowUps] = partition(followUps, ({ done }) => done);
  return {
    openFollowUps: sortBy(openFollowUps, [({ dueDate }) => dueDate ?? MAX_DATE]),
    doneFollowUps: orderBy(doneFollowUps, ["updatedAt"], ["desc"]),
  };
}
