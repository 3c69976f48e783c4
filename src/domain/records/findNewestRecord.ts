interface Versioned {
  id: string;
  updatedAt: number;
}

/**
 * Two devices can each create a photo or birthday reminder for one person. The newest one counts,
 * and the id breaks a tie so that every device picks the same record.
 */
export function findNewestRecord<Item extends Versioned>(records: readonly Item[]): Item | undefined {
  return [...records].sort(
    (left, right) => right.updatedAt - left.updatedAt || (left.id < right.id ? -1 : 1),
  )[0];
}
