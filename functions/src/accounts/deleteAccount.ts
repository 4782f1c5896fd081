import type { User } from "@commonkeep/domain/accounts/documents";
import { JOB_STATUSES } from "@commonkeep/domain/jobs/documents";
import type { Membership } from "@commonkeep/domain/organizations/documents";
import { getCollection, getReference, readDocuments, readQuery } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { deleteApplication } from "../organizations/closeApplication";
import { endMembership, readContactProperties } from "../organizations/endMembership";

const UNPAID_JOB_STATUSES = JOB_STATUSES.filter((status) => status !== "paid");

/** The query is part of the transaction, so that an offer accepted at the same moment is seen. */
async function requireNoOpenJobs(
  { firestore, transaction }: Action,
  providerId: string,
): Promise<void> {
  const { docs } = await transaction.get(
    getCollection(firestore, "jobs")
      .where("providerId", "==", providerId)
      .where("cancelledAt", "==", null)
      .where("voidedAt", "==", null)
      .where("status", "in", UNPAID_JOB_STATUSES)
      .limit(1),
  );
  const openJob = docs[0]?.data();
  if (openJob) throw createRefusal("open_jobs", `Job ${openJob.id} has status ${openJob.status}`);
}

function listManagedOrgIds({ removals = {} }: User, memberships: Membership[]): string[] {
  const formerRoles = Object.entries(removals).map(([orgId, { role }]) => ({ orgId, role }));
  const managerRoles = [...memberships, ...formerRoles].filter(({ role }) => role === "manager");
  return [...new Set(managerRoles.map(({ orgId }) => orgId))];
}

async function deleteSignIn({ services, uid }: OperationContext): Promise<void> {
  try {
    await services.auth.deleteUser(uid);
  } catch (error) {
    if ((error as { code?: string }).code !== "auth/user-not-found") throw error;
  }
}

/** Ends all of the caller's access at once. The `erasePersonalData` trigger then works through their records. */
export async function deleteAccount(_input: unknown, context: OperationContext): Promise<void> {
  const { firestore, uid } = context;
  const userReference = getReference(firestore, "users", uid);
  const profileReference = getReference(firestore, "providerProfiles", uid);
  const memberships = await readQuery(
    getCollection(firestore, "memberships").where("userId", "==", uid),
  );
  const isManager = memberships.some(({ role }) => role === "manager");

  await runAction(context, async (action) => {
    const { transaction } = action;
    const [user, profile] = await readDocuments(transaction, userReference, profileReference);
    if (!user) return;
    if (profile) await requireNoOpenJobs(action, uid);
    const contactProperties = isManager ? await readContactProperties(action, uid) : [];
    const orgIds = new Set(memberships.map(({ orgId }) => orgId));
    if (user.applicationOrgId) orgIds.add(user.applicationOrgId);
    const organizations = await readDocuments(
      transaction,
      ...[...orgIds].map((orgId) => getReference(firestore, "organizations", orgId)),
    );

    for (const organization of organizations) {
      if (organization?.status === "pending") deleteApplication(action, organization);
      if (organization?.status === "approved") {
        endMembership(action, organization, uid, contactProperties);
      }
    }
    transaction.delete(profileReference);
    transaction.delete(userReference);
    transaction.set(getReference(firestore, "accountDeletions", uid), {
      id: uid,
      displayName: user.displayName,
      managedOrgIds: listManagedOrgIds(user, memberships),
    });
  });
  await deleteSignIn(context);
}
