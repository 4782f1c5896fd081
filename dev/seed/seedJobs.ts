import type { SeedContext } from "./seedContext";

export async function seedJobs(_seed: SeedContext): Promise<void> {}
