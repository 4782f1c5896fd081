import type { SeedContext } from "./seedContext";

export async function seedMessages(_seed: SeedContext): Promise<void> {}
