import { useTranslation } from "react-i18next";
import { selectProperty } from "../../api/session";
import { MyBookingsButton } from "../../components/amenities/MyBookingsButton";
import { ResidentBooking } from "../../components/amenities/ResidentBooking";
import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";

export function BookScreen() {
  const { t } = useTranslation("amenities");
  const { membership, organization } = useCommunity();
  const property = useLiveDocument(
    membership.propertyId ? selectProperty(membership.propertyId) : null,
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t("book.title")}
          subtitle={property.data?.name ?? organization.name}
          actions={<MyBookingsButton />}
        />
      }
    >
      <ResidentBooking />
    </Screen>
  );
}
