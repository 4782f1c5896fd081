import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectOrganizationInvoices } from "../../api/invoices";
import { selectMembers } from "../../api/organizations";
import { selectProperties } from "../../api/session";
import { PaymentsSummaryCard } from "../../components/invoices/PaymentsSummaryCard";
import { NotificationBell } from "../../components/notifications/NotificationBell";
import { AccountButton } from "../../components/ui/AccountButton";
import { ActionRow } from "../../components/ui/ActionRow";
import { TabHeader } from "../../components/ui/Headers";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { Tile } from "../../components/ui/Tile";
import { useInspectionsToReviewCount } from "../../hooks/inspections/useInspectionsToReviewCount";
import { useCount } from "../../hooks/useCount";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit } from "../../i18n/formatters";

function InspectionsTile() {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const count = useInspectionsToReviewCount();
  return (
    <Tile
      icon="clipboard"
      tone="diagnosis"
      title={t("more.inspections")}
      subtitle={count === undefined ? undefined : t("more.inspectionCount", { count })}
      onPress={() =>
        navigation.navigate("Tabs", { screen: "More", params: { screen: "Inspections" } })
      }
    />
  );
}

function MenuTiles() {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { orgId, organization } = useCommunity();
  const propertyCount = useCount(selectProperties(orgId));
  const invoiceCount = useCount(selectOrganizationInvoices(orgId, "waiting"));
  const peopleCount = useCount(selectMembers(orgId));
  return (
    <>
      <ActionRow>
        <Tile
          icon="business"
          tone="primary"
          title={t("more.properties")}
          subtitle={propertyCount ? t("more.propertyCount", { count: propertyCount }) : undefined}
          onPress={() => navigation.navigate("Properties")}
        />
        {organization.type === "landlord" ? (
          <InspectionsTile />
        ) : (
          <Tile
            icon="construct"
            tone="neutral"
            title={t("more.technicians")}
            subtitle={t("more.techniciansHint")}
            onPress={() => navigation.navigate("OwnTechnicians")}
          />
        )}
      </ActionRow>
      <ActionRow>
        <Tile
          icon="card"
          tone="warning"
          title={t("more.payments")}
          subtitle={
            invoiceCount === undefined ? undefined : t("more.invoiceCount", { count: invoiceCount })
          }
          onPress={() => navigation.navigate("Payments")}
        />
        <Tile
          icon="people"
          tone="info"
          title={t("more.people")}
          subtitle={peopleCount ? t("more.peopleCount", { count: peopleCount }) : undefined}
          onPress={() => navigation.navigate("People")}
        />
      </ActionRow>
    </>
  );
}

export function MoreScreen() {
  const { t } = useTranslation(["organizations", "common"]);
  const navigation = useNavigation();
  const { organization, membership } = useCommunity();
  const headerActions = (
    <>
      <NotificationBell />
      <AccountButton />
    </>
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t("common:tabs.More")}
          subtitle={organization.name}
          actions={headerActions}
        />
      }
    >
      <PaymentsSummaryCard />
      <MenuTiles />
      <ListGroup>
        <ListRow
          icon="qr-code-outline"
          title={t("more.invite")}
          onPress={() => navigation.navigate("Invites")}
        />
        {organization.type === "landlord" ? (
          <ListRow
            icon="construct-outline"
            title={t("more.technicians")}
            onPress={() => navigation.navigate("OwnTechnicians")}
          />
        ) : null}
        <ListRow
          icon="home-outline"
          title={t("more.myHome")}
          subtitle={membership.unit ? formatUnit(membership.unit) : t("more.myHomeHint")}
          onPress={() => navigation.navigate("MyHome")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="options-outline"
          title={t("more.settings")}
          onPress={() => navigation.navigate("OrganizationSettings")}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title={t("switcher.title")}
          onPress={() => navigation.navigate("SwitchOrganization")}
        />
        <ListRow
          icon="settings-outline"
          title={t("common:account")}
          onPress={() => navigation.navigate("Account")}
        />
      </ListGroup>
    </Screen>
  );
}
