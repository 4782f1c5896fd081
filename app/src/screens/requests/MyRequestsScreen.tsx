import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { OwnRequestList } from "../../components/requests/OwnRequestList";
import { StackHeader } from "../../components/ui/Headers";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit } from "../../i18n/formatters";

/** The requests of a manager who also lives in the community. */
export function MyRequestsScreen() {
  const { t } = useTranslation("requests");
  const navigation = useNavigation();
  const { uid, membership } = useCommunity();
  const prefill = membership.unit ? { residentId: uid } : undefined;
  const openForm = () => navigation.navigate("NewRequest", { prefill });
  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t("ownList.title")}
          subtitle={membership.unit ? formatUnit(membership.unit) : undefined}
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
