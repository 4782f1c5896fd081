import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PayoutAccountCard } from "../../components/invoices/PayoutAccountCard";
import { BusinessCard } from "../../components/providers/BusinessCard";
import { OfferStatus } from "../../components/providers/OfferStatus";
import { ProfileSummary } from "../../components/providers/ProfileSummary";
import { StackHeader } from "../../components/ui/Headers";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { useSession } from "../../hooks/useSession";

export function ProviderProfileScreen() {
  const { t } = useTranslation("providers");
  const navigation = useNavigation();
  const { providerProfile: profile } = useSession();
  if (!profile) return null;

  return (
    <Screen header={<StackHeader title={t("profile.title")} />}>
      <BusinessCard profile={profile} />
      <OfferStatus profile={profile} />
      {profile.payoutReady ? null : <PayoutAccountCard />}
      <ProfileSummary
        profile={profile}
        onEdit={(section) => navigation.navigate("ProviderProfileEditor", { section })}
      />
      {profile.payoutReady ? <PayoutAccountCard /> : null}
      <ListGroup>
        <ListRow
          icon="business"
          tone="info"
          title={t("profile.organizations")}
          subtitle={t("profile.organizationsSubtitle")}
          onPress={() => navigation.navigate("ProviderOrganizations")}
        />
      </ListGroup>
    </Screen>
  );
}
