import { bookedUnitSchema } from "@commonkeep/domain/amenities/schemas";
import { dateSchema } from "@commonkeep/domain/common/schemas";
import { getUnitKey, MAX_UNIT_LENGTH } from "@commonkeep/domain/common/units";
import type { Membership } from "@commonkeep/domain/organizations/documents";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AmenityScreenLoader } from "../../components/amenities/AmenityScreenLoader";
import { formatBookingParty } from "../../components/amenities/bookingFormatters";
import { SlotPicker } from "../../components/amenities/SlotPicker";
import { MemberPickerSheet } from "../../components/organizations/MemberPickerSheet";
import { EmptyState } from "../../components/ui/EmptyState";
import { StackHeader } from "../../components/ui/Headers";
import { PickerField } from "../../components/ui/PickerField";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { TextField } from "../../components/ui/TextField";
import type { LocatedAmenity } from "../../hooks/amenities/useLocatedAmenity";
import { formatUnit } from "../../i18n/formatters";
import { useRouteParams } from "../../navigation/useRouteParams";

const PARTY_KINDS = ["member", "unit"] as const;
type PartyKind = (typeof PARTY_KINDS)[number];

function getMemberParty(member: Membership | null) {
  if (!member?.unit || !member.unitKey) return null;
  const description = formatBookingParty({ residentName: member.displayName, unit: member.unit });
  return { unitKey: member.unitKey, beneficiary: { memberId: member.userId, description } };
}

function getUnitParty(text: string) {
  const unit = bookedUnitSchema.safeParse(text).data;
  if (!unit) return null;
  return { unitKey: getUnitKey(unit), beneficiary: { unit, description: formatUnit(unit) } };
}

function BookingForm({ amenity, date }: { amenity: LocatedAmenity; date: string | undefined }) {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  const [partyKind, setPartyKind] = useState<PartyKind>("member");
  const [member, setMember] = useState<Membership | null>(null);
  const [unitText, setUnitText] = useState("");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const party = partyKind === "member" ? getMemberParty(member) : getUnitParty(unitText);

  return (
    <Screen header={<StackHeader title={t("onBehalf.title")} subtitle={amenity.name} />}>
      <SegmentedControl<PartyKind>
        options={PARTY_KINDS.map((value) => ({ value, label: t(`onBehalf.kinds.${value}`) }))}
        value={partyKind}
        onChange={setPartyKind}
      />
      {partyKind === "member" ? (
        <PickerField
          label={t("onBehalf.resident")}
          placeholder={t("onBehalf.chooseResident")}
          hint={t("onBehalf.residentHint")}
          valueText={party?.beneficiary.description}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <TextField
          label={t("onBehalf.unit")}
          placeholder={t("onBehalf.unitPlaceholder")}
          hint={t("onBehalf.unitHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={MAX_UNIT_LENGTH}
          value={unitText}
          onChangeText={setUnitText}
        />
      )}
      {party ? (
        <SlotPicker amenity={amenity} initialDate={date} onBooked={navigation.goBack} {...party} />
      ) : (
        <EmptyState
          compact
          icon="person-outline"
          title={t("onBehalf.emptyTitle")}
          message={t("onBehalf.emptyMessage")}
        />
      )}
      {isPickerOpen ? (
        <MemberPickerSheet
          propertyId={amenity.propertyId}
          onClose={() => setIsPickerOpen(false)}
          onSelect={(membership) => {
            setMember(membership);
            setIsPickerOpen(false);
          }}
        />
      ) : null}
    </Screen>
  );
}

export function BookForUnitScreen() {
  const { t } = useTranslation("amenities");
  const { amenityId, date } = useRouteParams<"BookForUnit">();
  return (
    <AmenityScreenLoader amenityId={amenityId} title={t("onBehalf.title")} skeleton="form">
      {(amenity) => <BookingForm amenity={amenity} date={dateSchema.safeParse(date).data} />}
    </AmenityScreenLoader>
  );
}
