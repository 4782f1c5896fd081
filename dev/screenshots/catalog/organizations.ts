import type { Screenshot } from "../types";

export const organizationScreenshots: Screenshot[] = [];
