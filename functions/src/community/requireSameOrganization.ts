import { createRefusal } from "../core/refusals";

/** Refuses with `forbidden` if `record` exists and belongs to an organization other than `orgId`. */
export function requireSameOrganization(
  record: { id: string; orgId: string } | undefined,
  orgId: string,
): void {
  if (record && record.orgId !== orgId) {
    throw createRefusal("forbidden", `Record ${record.id} is not in organization ${orgId}`);
  }
}
