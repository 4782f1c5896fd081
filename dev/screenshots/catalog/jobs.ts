import type { Screenshot } from "../types";

export const jobScreenshots: Screenshot[] = [];
