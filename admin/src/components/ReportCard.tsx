import type { MessageReport } from "@commonkeep/domain/messages/documents";
import { useState } from "react";
import { callOperation } from "../api/client";
import { useClient } from "../hooks/useClient";
import { ConfirmDialog } from "./ConfirmDialog";
import { Facts } from "./Facts";
import { RecordCard, type StatusChip } from "./RecordCard";
import { ReportedPhoto } from "./ReportedPhoto";

const STATUS_CHIPS: Record<MessageReport["status"], StatusChip> = {
  open: { label: "Waiting for review", tone: "warning" },
  dismissed: { label: "Message kept", tone: "neutral" },
  removed: { label: "Message removed", tone: "danger" },
};

const RESOLUTIONS = {
  keep: {
    removeMessage: false,
    resultMessage: "The message was kept",
    dialog: {
      title: "Keep this message?",
      message: "It stays in the conversation, and the report is closed.",
      confirmLabel: "Keep message",
      variant: "primary",
    },
  },
  remove: {
    removeMessage: true,
    resultMessage: "The message was removed",
    dialog: {
      title: "Remove this message?",
      message: "It is removed for everyone in the conversation. This can't be undone.",
      confirmLabel: "Remove message",
      variant: "danger",
    },
  },
} as const;

type Resolution = (typeof RESOLUTIONS)[keyof typeof RESOLUTIONS];

interface ReportCardProps {
  report: MessageReport;
  onDecided(message: string): void;
}

export function ReportCard({ report, onDecided }: ReportCardProps) {
  const client = useClient();
  const [resolution, setResolution] = useState<Resolution | null>(null);

  async function resolveReport({ removeMessage, resultMessage }: Resolution) {
    await callOperation(client, "resolveMessageReport", { reportId: report.id, removeMessage });
    setResolution(null);
    onDecided(resultMessage);
  }

  return (
    <RecordCard
      title={`Message from ${report.senderName}`}
      subtitle={report.orgName}
      status={STATUS_CHIPS[report.status]}
    >
      {report.text ? <blockquote>{report.text}</blockquote> : null}
      {report.photoKeys.length > 0 ? (
        <div className="photos">
          {report.photoKeys.map((photoKey, index) => (
            <ReportedPhoto key={photoKey} photoKey={photoKey} label={`Attachment ${index + 1}`} />
          ))}
        </div>
      ) : null}
      <Facts
        values={{
          Reason: report.reason,
          "Reported by": report.reporterName,
          Sent: report.sentAt,
          Resolved: report.resolvedAt,
        }}
      />
      {report.status === "open" ? (
        <div className="actions">
          <button className="button" onClick={() => setResolution(RESOLUTIONS.keep)}>
            Keep message
          </button>
          <button className="button danger" onClick={() => setResolution(RESOLUTIONS.remove)}>
            Remove message
          </button>
        </div>
      ) : null}
      {resolution ? (
        <ConfirmDialog
          {...resolution.dialog}
          onConfirm={() => resolveReport(resolution)}
          onClose={() => setResolution(null)}
        />
      ) : null}
    </RecordCard>
  );
}
