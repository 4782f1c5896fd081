import { useId, type ReactNode } from "react";

export interface StatusChip {
  label: string;
  tone: "neutral" | "primary" | "warning" | "danger";
}

interface RecordCardProps {
  title: string;
  subtitle: string;
  status: StatusChip;
  children: ReactNode;
}

export function RecordCard({ title, subtitle, status, children }: RecordCardProps) {
  const titleId = useId();
  return (
    <article className="card stack" aria-labelledby={titleId}>
      <div className="card-header">
        <div>
          <h2 id={titleId}>{title}</h2>
          <p className="secondary">{subtitle}</p>
        </div>
        <span className={`chip ${status.tone}`}>{status.label}</span>
      </div>
      {children}
    </article>
  );
}
