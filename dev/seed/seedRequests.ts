import type { SeedContext } from "./seedContext";

export async function seedRequests(_seed: SeedContext): Promise<void> {}
