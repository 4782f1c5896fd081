import type { Screenshot } from "../types";

export const providerScreenshots: Screenshot[] = [];
