import { writeRecords } from "@/services/records/writeRecords";
import type { ServiceContext } from "@/services/serviceContext";

/** Simulates a note that another phone saved for a person whom this one deleted. */
export function addUnassignedNote(context: ServiceContext): Promise<void> {
  const personId = context.idGenerator.generateId();
  return writeRecords(context, async (transaction) => {
    await transaction.remove([personId]);
    await transaction.insert("note", {
      personId,
      transcript: "Ran into Piet at the market. He has finally finished the boat.",
      recordedAt: transaction.now.getTime(),
      recordedOn: transaction.today,
      durationSec: 0,
      waveformLevels: [],
      audioSizeBytes: null,
    });
  });
}
