import { randomUUID } from "expo-crypto";

import type { IdGenerator } from "@/services/interfaces/system";

export const idGenerator: IdGenerator = { generateId: () => randomUUID() };
