import type { SeedContext } from "./seedContext";

export async function seedInspections(_seed: SeedContext): Promise<void> {}
