import type { Closure } from "@commonkeep/domain/amenities/documents";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../ui/Notice";
import { formatClosurePeriod } from "./bookingFormatters";

interface ClosureNoticeProps {
  closure: Closure;
  timeZone: string;
  children?: ReactNode;
}

export function ClosureNotice({ closure, timeZone, children }: ClosureNoticeProps) {
  const { t } = useTranslation("amenities");
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title={t("slots.closure", { period: formatClosurePeriod(closure, timeZone) })}
      message={closure.reason}
    >
      {children}
    </Notice>
  );
}
