// Trains every model on corpus/training and writes the weights that the app ships.
import { mapValues } from "es-toolkit";
import { writeFileSync } from "node:fs";

import { serializeModel } from "@/domain/extraction/model/serializeModel";

import { readCorpus } from "./corpus";
import { trainClauseModels, trainNameModel } from "./trainModels";

const WEIGHTS_PATH = "src/domain/extraction/model/weights.json";

const notes = readCorpus("training");
const models = { name: trainNameModel(notes), ...trainClauseModels(notes) };
writeFileSync(WEIGHTS_PATH, `${JSON.stringify(mapValues(models, serializeModel), null, 1)}\n`);
console.log(`Trained on ${notes.length} notes and wrote ${WEIGHTS_PATH}`);
