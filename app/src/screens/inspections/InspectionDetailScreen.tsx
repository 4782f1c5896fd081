import { useTranslation } from "react-i18next";
import { selectInspection } from "../../api/inspections";
import { selectProperty } from "../../api/session";
import { InspectionChecklist } from "../../components/inspections/InspectionChecklist";
import { InspectionReport } from "../../components/inspections/InspectionReport";
import { PendingInspection } from "../../components/inspections/PendingInspection";
import { ReminderButton } from "../../components/inspections/ReminderButton";
import { StackHeader } from "../../components/ui/Headers";
import { QueryView } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useOperation } from "../../hooks/useOperation";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { useRouteParams } from "../../navigation/useRouteParams";
import { showToast } from "../../stores/overlayStore";

/** The checklist for an occupant while the inspection is due; otherwise its state or its report. */
export function InspectionDetailScreen() {
  const { t } = useTranslation("inspections");
  const { uid, isManager } = useCommunity();
  const { inspectionId } = useRouteParams<"InspectionDetail">();
  const reviewInspection = useOperation("reviewInspection");
  const query = useLiveDocument(selectInspection(inspectionId));
  const inspection = query.data;
  const property = useLiveDocument(inspection ? selectProperty(inspection.propertyId) : null).data;

  if (inspection?.status === "due" && inspection.memberIds.includes(uid))
    return <InspectionChecklist key={inspectionId} inspection={inspection} />;

  async function markReviewed() {
    await reviewInspection({ inspectionId });
    showToast(t("report.reviewedToast"));
  }

  function renderManagerAction() {
    if (inspection?.status === "due") return <ReminderButton inspection={inspection} />;
    if (inspection?.status !== "submitted") return null;
    return (
      <SubmitButton icon="checkmark" label={t("report.markReviewed")} onPress={markReviewed} />
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t(isManager ? "detailTitle" : "ownTitle")}
          subtitle={inspection && joinDetails(formatUnit(inspection.unit), property?.name)}
        />
      }
      footer={isManager ? renderManagerAction() : null}
    >
      <QueryView query={query} skeleton="group">
        {(data) =>
          data.status === "due" ? (
            <PendingInspection inspection={data} />
          ) : (
            <InspectionReport inspection={data} />
          )
        }
      </QueryView>
    </Screen>
  );
}
