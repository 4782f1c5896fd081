import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCommunity } from "../../hooks/useSession";
import { callPhoneNumber } from "../../services/callPhoneNumber";
import { ListGroup, ListRow } from "../ui/ListRow";

/** The rows at the end of Home: the office's phone numbers and the tenant's past inspections. */
export function HomeLinks({ hasPastInspections }: { hasPastInspections: boolean }) {
  const { t } = useTranslation(["community", "inspections"]);
  const navigation = useNavigation();
  const { officePhone, afterHoursPhone } = useCommunity().organization;
  if (!officePhone && !afterHoursPhone && !hasPastInspections) return null;
  return (
    <ListGroup>
      {officePhone ? (
        <ListRow
          icon="call"
          tone="primary"
          title={t("home.callOffice")}
          subtitle={officePhone}
          onPress={() => void callPhoneNumber(officePhone)}
        />
      ) : null}
      {afterHoursPhone ? (
        <ListRow
          icon="moon"
          tone="info"
          title={t("home.callAfterHours")}
          subtitle={afterHoursPhone}
          onPress={() => void callPhoneNumber(afterHoursPhone)}
        />
      ) : null}
      {hasPastInspections ? (
        <ListRow
          icon="clipboard"
          title={t("inspections:own.title")}
          subtitle={t("inspections:own.subtitle")}
          onPress={() => navigation.navigate("MyInspections")}
        />
      ) : null}
    </ListGroup>
  );
}
