import { millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from "date-fns/constants";
import assert from "node:assert/strict";

import { createEnvironment, type Environment } from "./environment";
import {
  assertEqualRecords,
  assertIdlePass,
  assertMatchesModel,
  assertNoDeletedContent,
  createReappearanceCheck,
} from "./invariants";
import { createReferenceModel, type ReferenceModel } from "./referenceModel";
import { type SimulatedDevice, startSimulatedDevice } from "./simulatedDevice";
import { type ActionContext, createRecord, deleteAllRecords, deleteRecord, editRecord } from "./userActions";

const STEP_COUNT = 30;
const MAX_SETTLING_ROUND_COUNT = 12;
const STEP_DURATIONS_MS = [0, 0, 1_000, millisecondsInMinute, 15 * millisecondsInMinute];
const USER_ACTIONS = [createRecord, createRecord, editRecord, editRecord, editRecord, deleteRecord];

interface Simulation {
  environment: Environment;
  model: ReferenceModel;
  devices: SimulatedDevice[];
}

function changeConditions({ environment, device }: ActionContext) {
  const { random } = environment;
  environment.timeMs += random.drawBoolean(0.01)
    ? 150 * millisecondsInDay
    : random.drawItem(STEP_DURATIONS_MS);
  if (random.drawBoolean(0.2)) device.replica.state.isOnline = random.drawBoolean(0.6);
  if (random.drawBoolean(0.2)) device.replica.state.isFull = random.drawBoolean(0.25);
  if (random.drawBoolean(0.15)) device.crashInjector.scheduleCrash(random.drawInteger(0, 120));
}

/** The action runs at a random point before, during or after the passes that start in the same step. */
async function runStep({ environment, model, devices }: Simulation) {
  const { random } = environment;
  const device = random.drawItem(devices);
  const context = { environment, model, device };
  changeConditions(context);

  function ignoreCrash(error: unknown) {
    if (!device.crashInjector.hasCrashed()) throw error;
  }

  if (random.drawBoolean(0.005)) {
    await deleteAllRecords(context).catch(ignoreCrash);
    await device.services.sync.syncNow();
  } else {
    const runAction = random.drawItem(USER_ACTIONS);
    const passes = devices
      .filter(() => random.drawBoolean(0.35))
      .map(({ services }) => services.sync.syncNow());
    await random.yieldMicrotasks(passes.length * 600);
    await Promise.all([runAction(context).catch(ignoreCrash), ...passes]);
  }

  for (const { replica, crashInjector, restart } of devices) {
    if (replica.state.isOnline) replica.replicateFiles(random.drawItem([0, 0.5, 1]));
    if (crashInjector.hasCrashed()) await restart();
  }
}

async function stopFaults({ environment, devices }: Simulation) {
  environment.faultProbability = 0;
  // Only the weekly comparison finds a change that a coarse modification time hides.
  if (environment.modificationTimeResolutionMs > 1) environment.timeMs += millisecondsInWeek;
  environment.modificationTimeResolutionMs = 1;
  for (const device of devices) {
    device.replica.state.isOnline = true;
    device.replica.state.isFull = false;
    if (device.crashInjector.hasCrashed()) await device.restart();
    device.crashInjector.scheduleCrash(Infinity);
  }
}

async function syncUntilIdle(devices: SimulatedDevice[]) {
  for (const { replica } of devices) replica.replicateFiles(1);
  for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUND_COUNT; roundIndex++) {
    for (const { replica, services } of devices) {
      replica.state.calls = [];
      replica.replicateFiles(1);
      await services.sync.syncNow();
      replica.replicateFiles(1);
    }
    if (devices.every(({ replica }) => replica.state.calls.length === 1)) return;
  }
  assert.fail(`Devices are still transferring files: roundCount=${MAX_SETTLING_ROUND_COUNT}`);
}

/** The new device has a record that it cannot upload, and must still download everything. */
async function addDeviceWithFullDrive({ environment, model, devices }: Simulation) {
  const device = await startSimulatedDevice(environment);
  devices.push(device);
  device.replica.state.isFull = true;
  await createRecord({ environment, model, device });
  device.replica.replicateFiles(1);
  await device.services.sync.syncNow();
  await assertMatchesModel(device, model);
  device.replica.state.isFull = false;
  return device;
}

/** Runs one scenario, which `seed` fully determines. It rejects at the first violated invariant. */
export async function runSimulation(seed: number) {
  const environment = createEnvironment(seed);
  const model = createReferenceModel(environment);
  const devices: SimulatedDevice[] = [];
  const simulation = { environment, model, devices };
  try {
    const deviceCount = environment.random.drawInteger(2, 3);
    while (devices.length < deviceCount) devices.push(await startSimulatedDevice(environment));

    const reappearanceChecks = devices.map(createReappearanceCheck);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      await runStep(simulation);
      for (const assertNoReappearance of reappearanceChecks) await assertNoReappearance();
    }

    await stopFaults(simulation);
    await syncUntilIdle(devices);
    const newDevice = await addDeviceWithFullDrive(simulation);
    await syncUntilIdle(devices);

    for (const device of devices) {
      await assertMatchesModel(device, model);
      await assertEqualRecords(device, newDevice);
      await assertNoDeletedContent(device, model, environment);
      await assertIdlePass(device);
    }
  } finally {
    for (const { services } of devices) await services.sync.stop();
  }
}
