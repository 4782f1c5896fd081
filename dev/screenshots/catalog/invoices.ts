import type { Screenshot } from "../types";

export const invoiceScreenshots: Screenshot[] = [];
