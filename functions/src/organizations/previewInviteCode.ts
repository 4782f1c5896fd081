import type { ParsedInput } from "@commonkeep/domain/operations";
import type { InvitePreview } from "@commonkeep/domain/organizations/operations";
import type { OperationContext } from "../core/types";
import { findInviteCode, readInvitation } from "./readInvitation";

export async function previewInviteCode(
  { code }: ParsedInput<"previewInviteCode">,
  context: OperationContext,
): Promise<InvitePreview> {
  const inviteCode = await findInviteCode(context, code);
  const { organization, property } = await readInvitation(context.firestore, context, inviteCode);
  return {
    orgId: organization.id,
    orgName: organization.name,
    role: inviteCode.role,
    propertyName: property?.name ?? null,
  };
}
