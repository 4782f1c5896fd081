import type { Screenshot } from "../types";

export const dispatchScreenshots: Screenshot[] = [];
