import { selectInspectionsToReview } from "../../api/inspections";
import { useCount } from "../useCount";
import { useCommunity } from "../useSession";

/** Returns the number of submitted inspections in a landlord company, or undefined while unknown and elsewhere. */
export function useInspectionsToReviewCount(): number | undefined {
  const { orgId, organization, isManager } = useCommunity();
  const hasInspections = isManager && organization.type === "landlord";
  return useCount(hasInspections ? selectInspectionsToReview(orgId) : null);
}
