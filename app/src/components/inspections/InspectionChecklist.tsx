import type { Inspection } from "@commonkeep/domain/inspections/documents";
import { useTranslation } from "react-i18next";
import { useChecklistDraft } from "../../hooks/inspections/useChecklistDraft";
import { StackHeader } from "../ui/Headers";
import { Screen } from "../ui/Screen";
import { Skeleton } from "../ui/Skeleton";
import { ChecklistStep } from "./ChecklistStep";

/** A tenant's room-by-room checklist. It resumes where the stored draft ends. */
export function InspectionChecklist({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation("inspections");
  const draft = useChecklistDraft(inspection.id);
  if (draft.isLoaded)
    return <ChecklistStep key={draft.roomIndex} inspection={inspection} draft={draft} />;
  return (
    <Screen header={<StackHeader title={t("ownTitle")} />}>
      <Skeleton shape="list" />
    </Screen>
  );
}
