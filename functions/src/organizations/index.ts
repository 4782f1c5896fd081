import type { organizationOperations } from "@commonkeep/domain/organizations/operations";
import type { AreaFunctions } from "../core/types";
import { closeApplication } from "./closeApplication";
import { createInviteCode } from "./createInviteCode";
import { geocodeAddress } from "./geocodeAddress";
import { joinOrganization } from "./joinOrganization";
import { previewInviteCode } from "./previewInviteCode";
import { removeMembership } from "./removeMembership";
import { reviewApplication } from "./reviewApplication";
import { revokeInviteCode } from "./revokeInviteCode";
import { saveProperty } from "./saveProperty";
import { submitApplication } from "./submitApplication";
import { updateMembershipUnit } from "./updateMembershipUnit";
import { updateOrganization } from "./updateOrganization";

export const organizationFunctions = {
  operations: {
    closeApplication,
    createInviteCode,
    geocodeAddress,
    joinOrganization,
    previewInviteCode,
    removeMembership,
    reviewApplication,
    revokeInviteCode,
    saveProperty,
    submitApplication,
    updateMembershipUnit,
    updateOrganization,
  },
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof organizationOperations>;
