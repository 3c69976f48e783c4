import { runSimulation } from "./simulation/runSimulation";

const firstSeed = Number(process.env.SYNC_SEED ?? 1);
const runCount = Number(process.env.SYNC_RUN_COUNT ?? 15);
const TIMEOUT_PER_RUN_MS = 10_000;

// The simulation starts every pass itself. A retry timer would make a run depend on the machine's speed.
jest.useFakeTimers();

test(
  `${runCount} simulated runs from seed ${firstSeed} violate no invariant`,
  async () => {
    expect(firstSeed + runCount).toBeGreaterThan(firstSeed);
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
