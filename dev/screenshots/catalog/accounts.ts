import type { Screenshot } from "../types";

export const accountScreenshots: Screenshot[] = [{ name: "sign-in", login: null, path: "sign-in" }];
