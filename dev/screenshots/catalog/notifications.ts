import type { Screenshot } from "../types";

export const notificationScreenshots: Screenshot[] = [];
