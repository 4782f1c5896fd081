import { DEFAULT_INTERVAL_DAYS } from "@commonkeep/domain/inspections/schedule";
import type { Property } from "@commonkeep/domain/organizations/documents";
import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { selectInspectionSchedule, selectPropertyInspections } from "../../api/inspections";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useOperation } from "../../hooks/useOperation";
import { showDialog } from "../../stores/overlayStore";
import { useIsOffline } from "../../stores/sessionStore";
import { Button } from "../ui/Button";
import { ListGroup, ListRow } from "../ui/ListRow";
import { QueryFallback } from "../ui/QueryView";
import { Toggle } from "../ui/Toggle";
import { formatShortDate } from "./inspectionLabels";
import { InspectionRow } from "./InspectionRow";
import { IntervalSheet } from "./IntervalSheet";
import { RoundProgress } from "./RoundProgress";

const PREVIEW_UNIT_COUNT = 3;

/** One property's toggle, interval, progress and the units that need attention first. */
export const PropertyInspectionsCard = memo(function PropertyInspectionsCard({
  property,
}: {
  property: Property;
}) {
  const { t } = useTranslation("inspections");
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const updateSettings = useOperation("updateInspectionSettings");
  const [isEditingInterval, setIsEditingInterval] = useState(false);
  const { id: propertyId, orgId, name, timeZone, selfInspectionEnabled: isEnabled } = property;
  const schedule = useLiveDocument(selectInspectionSchedule(propertyId)).data;
  const units = useLiveQuery(
    isEnabled ? selectPropertyInspections(orgId, propertyId, "current", PREVIEW_UNIT_COUNT) : null,
  );

  const turnOff = useAsyncAction(async () => {
    const isConfirmed = await showDialog({
      title: t("properties.turnOffTitle"),
      message: t("properties.turnOffMessage", { name }),
      icon: "clipboard",
      tone: "warning",
      confirmLabel: t("properties.turnOff"),
    });
    if (isConfirmed) await updateSettings({ propertyId, selfInspectionEnabled: false });
  });

  const hasHiddenUnits = isEnabled && schedule && schedule.unitCount > PREVIEW_UNIT_COUNT;
  const nextRoundText = schedule?.nextRoundAt
    ? t("properties.nextRound", {
        date: formatShortDate(schedule.nextRoundAt, timeZone, new Date()),
      })
    : undefined;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="business"
          tone={isEnabled ? "primary" : "neutral"}
          title={name}
          subtitle={t(isEnabled ? "properties.on" : "properties.off")}
          trailing={
            <Toggle
              label={t("properties.toggle", { name })}
              value={isEnabled}
              disabled={isOffline || turnOff.isPending}
              onChange={(value) => (value ? setIsEditingInterval(true) : void turnOff.runAction())}
            />
          }
        />
        {isEnabled ? (
          <ListRow
            icon="repeat"
            title={t("properties.interval", {
              count: property.inspectionIntervalDays ?? DEFAULT_INTERVAL_DAYS,
            })}
            subtitle={nextRoundText}
            onPress={isOffline ? undefined : () => setIsEditingInterval(true)}
          />
        ) : null}
        {isEnabled && schedule ? <RoundProgress schedule={schedule} /> : null}
        {units.status === "error" ? <QueryFallback query={units} compact /> : null}
        {units.data.map((inspection) => (
          <InspectionRow key={inspection.id} inspection={inspection} />
        ))}
        {schedule ? (
          <Button
            variant="link"
            label={
              hasHiddenUnits
                ? t("properties.seeAll", { total: schedule.unitCount })
                : t("properties.seeHistory")
            }
            accessibleName={t("properties.seeAllName", { name })}
            onPress={() => navigation.navigate("PropertyInspections", { propertyId })}
          />
        ) : null}
      </ListGroup>
      {isEditingInterval ? (
        <IntervalSheet property={property} onClose={() => setIsEditingInterval(false)} />
      ) : null}
    </>
  );
});
