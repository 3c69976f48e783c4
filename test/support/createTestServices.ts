import { type Services, startServices } from "@/services/startServices";

import { createTestAdapters, type TestAdapterOptions, type TestAdapters } from "./createTestAdapters";

/** The running services, with the controls of their fakes: `services.scheduler.getScheduledNotifications()`. */
export type TestServices = Services & TestAdapters;

const runningServices = new Set<Services>();

afterEach(async () => {
  for (const services of runningServices) await stopTestServices(services);
});

export async function stopTestServices(services: Services) {
  runningServices.delete(services);
  await services.stop();
}

export async function startTestServices(adapters: TestAdapters) {
  const services = (await startServices(adapters)) as TestServices;
  runningServices.add(services);
  return services;
}

export function createTestServices(options?: TestAdapterOptions) {
  return startTestServices(createTestAdapters(options));
}

/** Simulates a cold start on the same phone. */
export async function restartTestServices(services: TestServices) {
  await stopTestServices(services);
  return startTestServices(services);
}
