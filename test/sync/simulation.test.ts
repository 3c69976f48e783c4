import { z } from "zod";

import { runSimulation } from "./simulation/runSimulation";

const firstSeed = z.coerce.number().int().default(1).parse(process.env.SYNC_SEED);
const runCount = z.coerce.number().int().positive().default(15).parse(process.env.SYNC_RUN_COUNT);
const TIMEOUT_PER_RUN_MS = 10_000;

// The simulation starts every pass itself. A retry timer would make a run depend on the machine's speed.
jest.useFakeTimers();

test(
  `${runCount} simulated runs from seed ${firstSeed} violate no invariant`,
  async () => {
    const violations: string[] = [];

    for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
      await runSimulation(seed).catch((error: Error) =>
        violations.push(`SYNC_SEED=${seed}: ${error.message}`),
      );
    }

    expect(violations).toEqual([]);
  },
  runCount * TIMEOUT_PER_RUN_MS,
);
