import "@expo/metro-runtime";

import { registerApp } from "@/registerApp";

import { mountControlPanel } from "./controlPanel/ControlPanel";
import { BrowserDateTimePicker } from "./preview/BrowserDateTimePicker";
import { createPreviewAdapters } from "./preview/createPreviewAdapters";

const adapters = createPreviewAdapters();

void registerApp(() => adapters, BrowserDateTimePicker).then((services) =>
  mountControlPanel({ ...services, ...adapters }),
);
