import { HOUR_MS } from "@commonkeep/domain/common/time";
import { executeOperation } from "@commonkeep/functions/core/executeOperation";
import type { SeedContext } from "./seedContext";

/** Returns a copy of `seed` whose clock is `hourCount` behind. Unlike `setAge`, it does not affect concurrent steps. */
export function backdateSeed(seed: SeedContext, hourCount: number): SeedContext {
  const { clock } = seed.services;
  const services = {
    ...seed.services,
    clock: { now: () => new Date(clock.now().getTime() - hourCount * HOUR_MS) },
  };
  const context = { firestore: seed.firestore, services, email: null, isPlatformAdmin: false };
  return {
    ...seed,
    services,
    call: (uid, name, input) => executeOperation(name, input, { ...context, uid }),
  };
}
