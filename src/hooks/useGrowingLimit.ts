import { useState } from "react";

export const FIRST_PAGE_SIZE = 30;

interface GrowingLimit {
  limit: number;
  /** Call at the end of the list, with the number of rows that it holds. */
  extendLimit(rowCount: number): void;
}

/**
 * Pages a list by doubling its query's limit: reading to the end costs at most twice the list, and a refresh stays
 * one consistent query. The limit starts over when `resetKey` changes.
 */
export function useGrowingLimit(resetKey = ""): GrowingLimit {
  const [extension, setExtension] = useState({ resetKey, limit: FIRST_PAGE_SIZE });
  const limit = extension.resetKey === resetKey ? extension.limit : FIRST_PAGE_SIZE;

  function extendLimit(rowCount: number): void {
    if (rowCount >= limit) setExtension({ resetKey, limit: limit * 2 });
  }

  return { limit, extendLimit };
}
