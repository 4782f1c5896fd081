import type { Job, JobSide } from "@commonkeep/domain/jobs/documents";
import { hasJobReached, isJobTerminated } from "@commonkeep/domain/jobs/jobState";
import type { JobContact } from "@commonkeep/domain/jobs/operations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOperationResult } from "../../hooks/useOperationResult";
import { joinDetails } from "../../i18n/formatters";
import { useIsOffline } from "../../stores/sessionStore";
import { Button } from "../ui/Button";
import { ContactRow } from "../ui/ContactRow";
import { ListGroup, ListRow } from "../ui/ListRow";

interface JobContactsProps {
  job: Job;
  side: JobSide;
  /** Further rows of the group. */
  children?: ReactNode;
}

/** The other side of a job, and for the provider a consenting resident, each with a call button if there is a number. */
export function JobContacts({ job, side, children }: JobContactsProps) {
  const { t } = useTranslation(["jobs", "common"]);
  const isCallable = !isJobTerminated(job) && job.status !== "paid";
  const isOffline = useIsOffline();
  const isConfirmed = hasJobReached(job, "confirmed");
  const result = useOperationResult(
    "getJobContacts",
    isCallable ? { jobId: job.id } : null,
    isConfirmed,
  );
  const findContact = (role: JobContact["role"]) =>
    result.data?.contacts.find((contact) => contact.role === role);
  const isManager = side === "manager";
  const counterpart = findContact(isManager ? "provider" : "manager");
  const resident = isConfirmed ? undefined : findContact("resident");
  const missingPhone = result.status === "ready" && !counterpart && t("contacts.noPhone");
  const managerRole = t(counterpart?.name === job.orgName ? "contacts.office" : "contacts.manager");

  return (
    <ListGroup>
      <ContactRow
        name={counterpart?.name ?? (isManager ? job.providerName : job.dispatcherName)}
        detail={joinDetails(
          isManager ? job.businessName : managerRole,
          counterpart?.phone,
          missingPhone,
        )}
        phone={counterpart?.phone}
        isPhoneLoading={isCallable && !isOffline && result.status === "loading"}
      />
      {resident ? (
        <ContactRow
          name={resident.name}
          detail={joinDetails(t("contacts.resident"), resident.phone)}
          phone={resident.phone}
        />
      ) : null}
      {result.status === "error" ? (
        <ListRow
          icon="call-outline"
          title={t("contacts.loadFailed")}
          trailing={<Button variant="link" label={t("common:retry")} onPress={result.retry} />}
        />
      ) : null}
      {children}
    </ListGroup>
  );
}
