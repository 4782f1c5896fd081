import type { Inspection } from "@commonkeep/domain/inspections/documents";
import { isInspectionOverdue } from "@commonkeep/domain/inspections/schedule";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useNow } from "../../hooks/useNow";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { Chip } from "../ui/Chip";
import { Column, Row } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { formatProgress, getStatusChip } from "./inspectionLabels";
import { ReminderButton } from "./ReminderButton";

/** One unit's inspection. For a manager an overdue one also has a reminder button. */
export const InspectionRow = memo(function InspectionRow({
  inspection,
}: {
  inspection: Inspection;
}) {
  const navigation = useNavigation();
  const { isManager } = useCommunity();
  const now = useNow();
  const unit = formatUnit(inspection.unit);
  const progress = formatProgress(inspection, now);
  const chip = getStatusChip(inspection, now);
  const canRemind = isManager && isInspectionOverdue(inspection, now);

  return (
    <Row gap="sm">
      <Column fill>
        <ListRow
          // A tenant's inspections differ by date, a manager's by unit.
          title={isManager ? unit : progress}
          subtitle={isManager ? progress : unit}
          accessibleName={joinDetails(unit, chip.label, progress)}
          trailing={<Chip {...chip} />}
          hideChevron={canRemind}
          onPress={() => navigation.navigate("InspectionDetail", { inspectionId: inspection.id })}
        />
      </Column>
      {canRemind ? <ReminderButton inspection={inspection} inline /> : null}
    </Row>
  );
});

export function renderInspectionRow(inspection: Inspection) {
  return <InspectionRow inspection={inspection} />;
}
