import type { Screenshot } from "../types";

export const inspectionScreenshots: Screenshot[] = [];
