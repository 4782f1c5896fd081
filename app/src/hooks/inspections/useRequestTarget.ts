import type { Inspection } from "@commonkeep/domain/inspections/documents";
import { selectMembership } from "../../api/organizations";
import type { RequestPrefill } from "../requests/requestDraft";
import { useLiveDocument } from "../useLiveQuery";
import { useCommunity } from "../useSession";

/**
 * Returns the property, unit and resident of a request that a manager files from `inspection`, or
 * undefined for a tenant and while loading. It names the submitter only if they still live there.
 */
export function useRequestTarget(inspection: Inspection): RequestPrefill | undefined {
  const { isManager } = useCommunity();
  const { orgId, propertyId, unit, unitKey, submitterId } = inspection;
  const { status, data: submitter } = useLiveDocument(
    isManager && submitterId ? selectMembership(orgId, submitterId) : null,
  );
  if (!isManager || status === "loading") return undefined;
  const isOccupant = submitter?.propertyId === propertyId && submitter.unitKey === unitKey;
  return { propertyId, unit, residentId: isOccupant ? submitter.userId : undefined };
}
