import type { Screenshot } from "../types";

export const communityScreenshots: Screenshot[] = [];
