import { afterEach, expect } from "vitest";
import indexFile from "../../firestore.indexes.json";
import { findMissingIndex } from "../support/findMissingIndex";
import { watchServerQueries } from "../support/watchServerQueries";

// The emulator runs any query, so every query of every server test is checked against the indexes here.
const missingIndexes = new Set<string>();

watchServerQueries((shape) => {
  const missingIndex = findMissingIndex(shape, indexFile);
  if (missingIndex) missingIndexes.add(JSON.stringify(missingIndex));
});

afterEach(() => {
  const message = [...missingIndexes]
    .map((index) => `firestore.indexes.json lacks ${index}`)
    .join("\n");
  missingIndexes.clear();
  expect(message, message).toBe("");
});
