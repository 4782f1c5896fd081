import type { LiveResult } from "../useLiveQuery";

/** Returns one result that holds `data` once all `results` are ready, and otherwise the state of the first that is not. */
export function combineResults<Item>(
  results: LiveResult<unknown>[],
  data: Item[],
): LiveResult<Item[]> {
  const status = results.find((result) => result.status !== "ready")?.status ?? "ready";
  return {
    status,
    data: status === "ready" ? data : [],
    mirroredAt: results.find((result) => result.mirroredAt)?.mirroredAt ?? null,
    retry: () => results.forEach((result) => result.retry()),
  };
}
