import type { Screenshot } from "../types";

export const messageScreenshots: Screenshot[] = [];
