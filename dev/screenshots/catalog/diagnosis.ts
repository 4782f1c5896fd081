import type { Screenshot } from "../types";

export const diagnosisScreenshots: Screenshot[] = [];
