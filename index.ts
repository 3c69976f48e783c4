import "@expo/metro-runtime";

import { preventAutoHideAsync } from "expo-splash-screen";

import { createDeviceAdapters } from "@/platform/createDeviceAdapters";
import { DateTimePicker } from "@/platform/DateTimePicker";
import { registerApp } from "@/registerApp";
import { createOnDeviceExtractor } from "@/services/extraction/createOnDeviceExtractor";

// The first screen hides the splash screen when it is ready.
void preventAutoHideAsync();
void registerApp(() => ({ ...createDeviceAdapters(), extractor: createOnDeviceExtractor() }), DateTimePicker);
