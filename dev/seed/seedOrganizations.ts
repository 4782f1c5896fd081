import type { SeedContext } from "./seedContext";

export async function seedOrganizations(_seed: SeedContext): Promise<void> {}
