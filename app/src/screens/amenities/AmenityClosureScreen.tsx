import { closurePeriodSchema } from "@commonkeep/domain/amenities/schemas";
import { MIDNIGHT } from "@commonkeep/domain/amenities/slots";
import { getLocalDate } from "@commonkeep/domain/common/time";
import { dateSchema } from "@commonkeep/domain/common/schemas";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AffectedBookingsSheet } from "../../components/amenities/AffectedBookingsSheet";
import { AmenityScreenLoader } from "../../components/amenities/AmenityScreenLoader";
import { ChoiceChip } from "../../components/ui/ChoiceChips";
import { FormDateTimeField } from "../../components/ui/DateTimeField";
import { StackHeader } from "../../components/ui/Headers";
import { Row } from "../../components/ui/Layout";
import { ListGroup } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { FormTextField } from "../../components/ui/TextField";
import { ToggleRow } from "../../components/ui/Toggle";
import { useAmenityChange } from "../../hooks/amenities/useAmenityChange";
import type { LocatedAmenity } from "../../hooks/amenities/useLocatedAmenity";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useRouteParams } from "../../navigation/useRouteParams";
import { showToast } from "../../stores/overlayStore";

const SUGGESTION_KEYS = ["maintenance", "event", "season"] as const;

function ClosureForm({ amenity, date }: { amenity: LocatedAmenity; date: string | undefined }) {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  const closeAmenity = useOperation("closeAmenity");
  const { requestChange, pendingChange, dismissChange } = useAmenityChange();
  const [closureId] = useState(randomUUID);
  const [isAllDay, setIsAllDay] = useState(true);
  const today = getLocalDate(new Date(), amenity.timeZone);
  const initialDate = date && date > today ? date : today;
  const { control, handleSubmit, getValues, setValue, formState } = useSchemaForm(
    closurePeriodSchema,
    {
      startDate: initialDate,
      endDate: initialDate,
      startTime: MIDNIGHT,
      endTime: MIDNIGHT,
      reason: "",
    },
  );
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function changeAllDay(value: boolean) {
    setIsAllDay(value);
    setValue("startTime", value ? MIDNIGHT : amenity.openTime);
    setValue("endTime", value ? MIDNIGHT : amenity.closeTime);
  }

  function extendEndDate(startDate: string) {
    if (getValues("endDate") < startDate) setValue("endDate", startDate);
  }

  const submitForm = handleSubmit((period) =>
    requestChange({ amenityId: amenity.id, period }, async () => {
      await closeAmenity({ amenityId: amenity.id, closureId, period });
      allowLeaving();
      showToast(t("closure.toast"));
      navigation.goBack();
    }),
  );

  const dateProps = { control, mode: "date", minimumDate: today } as const;
  const timeProps = { control, mode: "time", fill: true } as const;
  return (
    <Screen
      header={<StackHeader title={t("closure.title")} subtitle={amenity.name} />}
      footer={<SubmitButton label={t("closure.action")} onPress={submitForm} />}
    >
      <FormDateTimeField
        {...dateProps}
        name="startDate"
        label={t("closure.startDate")}
        onChange={extendEndDate}
      />
      <FormDateTimeField {...dateProps} name="endDate" label={t("closure.endDate")} />
      <ListGroup>
        <ToggleRow title={t("closure.allDay")} value={isAllDay} onChange={changeAllDay} />
      </ListGroup>
      {isAllDay ? null : (
        <Row align="flex-start">
          <FormDateTimeField
            {...timeProps}
            name="startTime"
            label={t("closure.startTime")}
            hint={t("closure.startTimeHint")}
          />
          <FormDateTimeField
            {...timeProps}
            name="endTime"
            label={t("closure.endTime")}
            hint={t("closure.endTimeHint")}
          />
        </Row>
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t("closure.reason")}
        hint={t("closure.reasonHint")}
        returnKeyType="done"
      />
      <Row gap="sm" wrap>
        {SUGGESTION_KEYS.map((key) => {
          const reason = t(`closure.suggestions.${key}`);
          return (
            <ChoiceChip
              key={key}
              label={reason}
              onPress={() =>
                setValue("reason", reason, { shouldValidate: true, shouldDirty: true })
              }
            />
          );
        })}
      </Row>
      {pendingChange ? (
        <AffectedBookingsSheet change={pendingChange} onClose={dismissChange} />
      ) : null}
    </Screen>
  );
}

export function AmenityClosureScreen() {
  const { t } = useTranslation("amenities");
  const { amenityId, date } = useRouteParams<"AmenityClosure">();
  return (
    <AmenityScreenLoader amenityId={amenityId} title={t("closure.title")} skeleton="form">
      {(amenity) => <ClosureForm amenity={amenity} date={dateSchema.safeParse(date).data} />}
    </AmenityScreenLoader>
  );
}
