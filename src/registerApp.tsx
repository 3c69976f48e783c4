import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ComponentType, ReactElement } from "react";

import { AppRoot } from "@/components/root/AppRoot";
import type { DateTimePickerProps } from "@/components/ui/dateTimePicker";
import { createServicesStarter } from "@/services/createServicesStarter";
import type { Adapters } from "@/services/interfaces/adapters";
import type { Services } from "@/services/startServices";

const routes = require.context("./app", true, /\.tsx$/);

/** Registers the root component. The result resolves once the services have started. */
export function registerApp(
  createAdapters: () => Adapters,
  DateTimePicker: ComponentType<DateTimePickerProps>,
): Promise<Services> {
  const adapters = createAdapters();
  const startServices = createServicesStarter(adapters);
  return new Promise((resolve) => {
    async function startAndResolve(): Promise<Services> {
      const services = await startServices();
      resolve(services);
      return services;
    }

    registerRootComponent(function App(): ReactElement {
      return (
        <AppRoot adapters={adapters} startServices={startAndResolve} DateTimePicker={DateTimePicker}>
          <ExpoRoot context={routes} />
        </AppRoot>
      );
    });
  });
}
