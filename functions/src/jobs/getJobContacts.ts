import type { User } from "@commonkeep/domain/accounts/documents";
import type { Job } from "@commonkeep/domain/jobs/documents";
import { isJobOpen, isJobTerminated } from "@commonkeep/domain/jobs/jobState";
import type { JobContact } from "@commonkeep/domain/jobs/operations";
import type { ParsedInput } from "@commonkeep/domain/operations";
import type { Organization } from "@commonkeep/domain/organizations/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getResidentId } from "@commonkeep/domain/requests/requestFields";
import type { Firestore } from "firebase-admin/firestore";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { requireDocument } from "../core/refusals";
import type { OperationContext } from "../core/types";

function createUserContact(role: JobContact["role"], user: User | undefined): JobContact | null {
  return user?.phone ? { role, name: user.displayName, phone: user.phone } : null;
}

/** Returns the dispatcher's number while that user is a manager, else the office's. */
function findManagerContact(
  organization: Organization,
  dispatcher: User | undefined,
): JobContact | null {
  const isManager = dispatcher && organization.managerIds.includes(dispatcher.id);
  const { name, officePhone } = organization;
  return (
    (isManager ? createUserContact("manager", dispatcher) : null) ??
    (officePhone ? { role: "manager", name, phone: officePhone } : null)
  );
}

async function readResidentContact(
  firestore: Firestore,
  job: Job,
  request: MaintenanceRequest,
): Promise<JobContact | null> {
  if (!request.phoneSharingPermitted || !isJobOpen(job)) return null;
  if (request.contactPhone)
    return {
      role: "resident",
      name: request.contactName || "Resident",
      phone: request.contactPhone,
    };
  const residentId = getResidentId(request);
  const [resident, membership] = await readDocuments(
    firestore,
    getReference(firestore, "users", residentId),
    getMembershipReference(firestore, job.orgId, residentId),
  );
  return membership ? createUserContact("resident", resident) : null;
}

/** Returns the phone numbers that the caller may call about a job. None is copied to the job, so none outlives it. */
export async function getJobContacts(
  { jobId }: ParsedInput<"getJobContacts">,
  { firestore, uid }: OperationContext,
): Promise<{ contacts: JobContact[] }> {
  const job = await readRequiredDocument(firestore, getReference(firestore, "jobs", jobId));
  const isProvider = job.providerId === uid;
  const [membership, request, organization, counterpart] = await readDocuments(
    firestore,
    getMembershipReference(firestore, job.orgId, uid),
    getReference(firestore, "requests", job.requestId),
    getReference(firestore, "organizations", job.orgId),
    getReference(firestore, "users", isProvider ? job.dispatcherId : job.providerId),
  );
  if (!isProvider) requireManager(membership);
  if (isJobTerminated(job) || job.status === "paid") return { contacts: [] };

  const contacts = isProvider
    ? [
        findManagerContact(requireDocument(organization, `organization ${job.orgId}`), counterpart),
        await readResidentContact(
          firestore,
          job,
          requireDocument(request, `request ${job.requestId}`),
        ),
      ]
    : [createUserContact("provider", counterpart)];
  return { contacts: contacts.filter((contact) => contact !== null) };
}
