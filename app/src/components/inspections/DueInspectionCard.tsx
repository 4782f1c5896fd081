import type { Inspection } from "@commonkeep/domain/inspections/documents";
import { isInspectionOverdue } from "@commonkeep/domain/inspections/schedule";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { joinDetails } from "../../i18n/formatters";
import { ListGroup, ListRow } from "../ui/ListRow";
import { formatDueDate } from "./inspectionLabels";

/** Home's prompt to fill in the checklist. */
export function DueInspectionCard({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation("inspections");
  const navigation = useNavigation();
  const now = useNow();
  const isOverdue = isInspectionOverdue(inspection, now);
  return (
    <ListGroup>
      <ListRow
        icon="clipboard"
        tone={isOverdue ? "danger" : "warning"}
        title={t(isOverdue ? "own.overdueTitle" : "own.dueTitle")}
        subtitle={joinDetails(formatDueDate(inspection, now), t("own.duration"))}
        onPress={() => navigation.navigate("InspectionDetail", { inspectionId: inspection.id })}
      />
    </ListGroup>
  );
}
