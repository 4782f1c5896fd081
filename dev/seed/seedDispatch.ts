import type { SeedContext } from "./seedContext";

export async function seedDispatch(_seed: SeedContext): Promise<void> {}
