import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectOwnInspections } from "../../api/inspections";
import { selectProperty } from "../../api/session";
import { HomeLinks } from "../../components/community/HomeLinks";
import { HomeSections } from "../../components/community/HomeSections";
import { WelcomeCard } from "../../components/community/WelcomeCard";
import { DueInspectionCard } from "../../components/inspections/DueInspectionCard";
import { NotificationBell } from "../../components/notifications/NotificationBell";
import { ActiveRepairCard } from "../../components/requests/ActiveRepairCard";
import { AccountButton } from "../../components/ui/AccountButton";
import { ActionRow } from "../../components/ui/ActionRow";
import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";
import { Tile } from "../../components/ui/Tile";
import { useHomeContent } from "../../hooks/community/useHomeContent";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { useOpenTab } from "../../navigation/useStackNavigation";

/** The one that is due, and one more to tell whether there is a history. */
const INSPECTION_COUNT = 2;

export function HomeScreen() {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { uid, orgId, organization, membership } = useCommunity();
  const { propertyId, unit, displayName } = membership;
  const property = useLiveDocument(propertyId ? selectProperty(propertyId) : null).data;
  const inspections = useLiveQuery(
    organization.type === "landlord" ? selectOwnInspections(orgId, uid, INSPECTION_COUNT) : null,
  ).data;
  const dueInspection = inspections.find(({ status }) => status === "due");
  const { announcements, agenda, isEmpty } = useHomeContent();
  const communityName = property?.name ?? organization.name;

  const header = (
    <TabHeader
      title={t("home.greeting", { name: displayName.split(" ")[0] ?? displayName })}
      subtitle={joinDetails(communityName, unit && formatUnit(unit))}
      actions={
        <>
          <NotificationBell />
          <AccountButton />
        </>
      }
    />
  );

  return (
    <Screen header={header}>
      <ActiveRepairCard />
      {dueInspection ? <DueInspectionCard inspection={dueInspection} /> : null}
      <ActionRow>
        <Tile
          icon="camera"
          tone="primary"
          title={t("home.report")}
          subtitle={t("home.reportHint")}
          onPress={() => navigation.navigate("NewRequest")}
        />
        <Tile
          icon="calendar"
          tone="info"
          title={t("home.book")}
          subtitle={t("home.bookHint")}
          onPress={() => openTab("Book")}
        />
      </ActionRow>
      {isEmpty ? (
        <WelcomeCard communityName={communityName} />
      ) : (
        <HomeSections announcements={announcements} agenda={agenda} />
      )}
      <HomeLinks hasPastInspections={inspections.some(({ status }) => status !== "due")} />
    </Screen>
  );
}
