import { createServicesStarter } from "./createServicesStarter";
import { createTestAdapters } from "../../test/support/createTestAdapters";

test("a second start returns the running services", async () => {
  const startServices = createServicesStarter(createTestAdapters());

  const services = await startServices();

  expect(await startServices()).toBe(services);
  await services.stop();
});

test("a failed start can be retried", async () => {
  const adapters = createTestAdapters();
  const openConnection = jest.spyOn(adapters, "openSqlConnection");
  openConnection.mockRejectedValueOnce(new Error("database is locked"));
  const startServices = createServicesStarter(adapters);
  await expect(startServices()).rejects.toThrow("database is locked");

  const services = await startServices();

  expect(openConnection).toHaveBeenCalledTimes(2);
  await services.stop();
});
