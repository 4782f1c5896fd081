import type { Screenshot } from "../types";

export const photoScreenshots: Screenshot[] = [];
