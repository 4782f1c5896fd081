import type { SeedContext } from "./seedContext";

export async function seedAmenities(_seed: SeedContext): Promise<void> {}
