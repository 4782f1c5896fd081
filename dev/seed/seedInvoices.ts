import type { SeedContext } from "./seedContext";

export async function seedInvoices(_seed: SeedContext): Promise<void> {}
