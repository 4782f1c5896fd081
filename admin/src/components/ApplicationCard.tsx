import type { Organization, OrganizationType } from "@commonkeep/domain/organizations/documents";
import { useState } from "react";
import { callOperation } from "../api/client";
import { useClient } from "../hooks/useClient";
import { ConfirmDialog } from "./ConfirmDialog";
import { DeclineDialog } from "./DeclineDialog";
import { Facts } from "./Facts";
import { RecordCard, type StatusChip } from "./RecordCard";

const TYPE_LABELS: Record<OrganizationType, string> = {
  association: "Homeowners' association",
  landlord: "Landlord company",
};

const STATUS_CHIPS: Record<Organization["status"], StatusChip> = {
  pending: { label: "Waiting for review", tone: "warning" },
  approved: { label: "Approved", tone: "primary" },
  declined: { label: "Declined", tone: "danger" },
};

interface ApplicationCardProps {
  application: Organization;
  onDecided(message: string): void;
}

export function ApplicationCard({ application, onDecided }: ApplicationCardProps) {
  const client = useClient();
  const [openDialog, setOpenDialog] = useState<"approve" | "decline" | null>(null);
  const { name, status, applicantName, applicantEmail } = application;
  const closeDialog = () => setOpenDialog(null);

  async function reviewApplication(decision: "approved" | "declined", declineReason?: string) {
    const input = { orgId: application.id, decision, declineReason };
    await callOperation(client, "reviewApplication", input);
    closeDialog();
    onDecided(`${name} is ${decision}`);
  }

  return (
    <RecordCard
      title={name}
      subtitle={`${TYPE_LABELS[application.type]}${application.previousOrgId ? " · Resubmitted" : ""}`}
      status={STATUS_CHIPS[status]}
    >
      <Facts
        values={{
          Address: application.address,
          Applicant: (
            <>
              <div>{applicantName}</div>
              {applicantEmail ? <a href={`mailto:${applicantEmail}`}>{applicantEmail}</a> : null}
            </>
          ),
          Applied: application.createdAt,
          Reviewed: application.reviewedAt,
        }}
      />
      {application.declineReason ? <blockquote>{application.declineReason}</blockquote> : null}
      {status === "pending" ? (
        <div className="actions">
          <button className="button" onClick={() => setOpenDialog("decline")}>
            Decline
          </button>
          <button className="button primary" onClick={() => setOpenDialog("approve")}>
            Approve
          </button>
        </div>
      ) : null}
      {openDialog === "approve" ? (
        <ConfirmDialog
          title={`Approve ${name}?`}
          message={`${applicantName} becomes its manager and can invite residents right away.`}
          confirmLabel="Approve"
          onConfirm={() => reviewApplication("approved")}
          onClose={closeDialog}
        />
      ) : null}
      {openDialog === "decline" ? (
        <DeclineDialog
          application={application}
          onDecline={(reason) => reviewApplication("declined", reason)}
          onClose={closeDialog}
        />
      ) : null}
    </RecordCard>
  );
}
