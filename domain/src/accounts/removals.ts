import type { Removal, User } from "./documents";

export function getLatestRemoval({ removals = {} }: User): Removal | undefined {
  return Object.values(removals).sort(
    (first, second) => second.removedAt.getTime() - first.removedAt.getTime(),
  )[0];
}
