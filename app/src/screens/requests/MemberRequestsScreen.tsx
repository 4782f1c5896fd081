import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { OwnRequestList } from "../../components/requests/OwnRequestList";
import { TabHeader } from "../../components/ui/Headers";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit, joinDetails } from "../../i18n/formatters";

export function MemberRequestsScreen() {
  const { t } = useTranslation("requests");
  const navigation = useNavigation();
  const { organization, membership } = useCommunity();
  const openForm = () => navigation.navigate("NewRequest");
  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t("title")}
          subtitle={joinDetails(organization.name, formatUnit(membership.unit))}
          actions={
            <IconButton label={t("newRequest")} icon="add" variant="primary" onPress={openForm} />
          }
        />
      }
    >
      <OwnRequestList onReport={openForm} />
    </Screen>
  );
}
