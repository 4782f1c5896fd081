import { useTranslation } from "react-i18next";
import { MyBookingsButton } from "../../components/amenities/MyBookingsButton";
import { ResidentBooking } from "../../components/amenities/ResidentBooking";
import { StackHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit } from "../../i18n/formatters";

/** The Book tab of a manager who lives in the community. */
export function BookAsResidentScreen() {
  const { t } = useTranslation("amenities");
  const { unit } = useCommunity().membership;
  return (
    <Screen
      header={
        <StackHeader
          title={t("book.title")}
          subtitle={unit ? formatUnit(unit) : undefined}
          actions={<MyBookingsButton />}
        />
      }
    >
      <ResidentBooking />
    </Screen>
  );
}
