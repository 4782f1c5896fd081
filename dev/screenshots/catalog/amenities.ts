import type { Screenshot } from "../types";

export const amenityScreenshots: Screenshot[] = [];
