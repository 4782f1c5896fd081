import type { TestServer } from "./testServer";

/** Deletes every rate limit counter. `recursiveDelete` would make the emulator scan the whole database. */
export async function resetRateLimits({ firestore }: TestServer) {
  const counters = await firestore.collection("rateLimits").get();
  await Promise.all(counters.docs.map((counter) => counter.ref.delete()));
}
