import type { SeedContext } from "./seedContext";

export async function seedDiagnosis(_seed: SeedContext): Promise<void> {}
