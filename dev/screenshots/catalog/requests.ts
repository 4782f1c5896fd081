import type { Screenshot } from "../types";

export const requestScreenshots: Screenshot[] = [];
