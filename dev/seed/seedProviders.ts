import type { SeedContext } from "./seedContext";

export async function seedProviders(_seed: SeedContext): Promise<void> {}
