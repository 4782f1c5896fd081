import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectJobsToInvoice } from "../../api/jobs";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { Button } from "../ui/Button";
import { ListGroup, ListRow } from "../ui/ListRow";

const INITIAL_ROW_COUNT = 2;

/** The signed-in provider's confirmed jobs that have no invoice. Renders nothing without any. */
export function JobsToInvoice() {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  const jobs = useLiveQuery(selectJobsToInvoice(useSession().uid));
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleJobs = isExpanded ? jobs.data : jobs.data.slice(0, INITIAL_ROW_COUNT);
  if (visibleJobs.length === 0) return null;

  return (
    <ListGroup>
      {visibleJobs.map((job) => (
        <ListRow
          key={job.id}
          title={t("list.readyToInvoice")}
          subtitle={joinDetails(job.title, formatUnit(job.unit))}
          trailing={
            <Button
              compact
              label={t("list.create")}
              accessibleName={t("list.createFor", { title: job.title })}
              onPress={() => navigation.navigate("InvoiceEditor", { jobId: job.id })}
            />
          }
        />
      ))}
      {visibleJobs.length < jobs.data.length || jobs.hasMore ? (
        <Button
          variant="link"
          label={t("list.showMoreJobs")}
          onPress={() => (isExpanded ? jobs.loadMore() : setIsExpanded(true))}
        />
      ) : null}
    </ListGroup>
  );
}
