import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ProfileCard } from "../../components/accounts/ProfileCard";
import { OrganizationList } from "../../components/organizations/OrganizationList";
import { LeaveOrganizationButton } from "../../components/organizations/LeaveOrganizationButton";
import { Button } from "../../components/ui/Button";
import { StackHeader } from "../../components/ui/Headers";
import { Column } from "../../components/ui/Layout";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { SectionHeader } from "../../components/ui/SectionHeader";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useSignOut } from "../../hooks/accounts/useSignOut";
import { useDetachPushToken } from "../../hooks/notifications/useDetachPushToken";
import { useSession } from "../../hooks/useSession";
import { getAccountRoute } from "../../navigation/getAccountRoute";
import { openLink } from "../../services/openLink";
import { useServices } from "../../services/useServices";
import { showDialog } from "../../stores/overlayStore";
import { setThemePreference, usePreferencesStore } from "../../stores/preferencesStore";

const THEMES = ["system", "light", "dark"] as const;

function SignOutButton() {
  const { t } = useTranslation("accounts");
  const detachPushToken = useDetachPushToken();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await showDialog({
      title: t("account.signOutTitle"),
      message: t("account.signOutMessage"),
      icon: "log-out",
      confirmLabel: t("account.signOut"),
    });
    if (!isConfirmed) return;
    await detachPushToken();
    await signOut();
  }

  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t("account.signOut")}
      onPress={confirmSignOut}
    />
  );
}

export function AccountScreen() {
  const { t } = useTranslation(["accounts", "common"]);
  const navigation = useNavigation();
  const { links } = useServices();
  const session = useSession();
  const theme = usePreferencesStore((preferences) => preferences.theme);
  const accountRoute = getAccountRoute(session);
  const isInCommunity = accountRoute === "manager" || accountRoute === "member";
  const isActiveProvider = accountRoute === "provider";
  const hasNotifications = isInCommunity || isActiveProvider;

  return (
    <Screen header={<StackHeader title={t("common:account")} />}>
      {session.user ? <ProfileCard user={session.user} /> : null}
      {isActiveProvider ? (
        <ListGroup>
          <ListRow
            icon="construct"
            tone="primary"
            title={t("account.business")}
            subtitle={t("account.businessHint")}
            onPress={() => navigation.navigate("ProviderProfile")}
          />
          <ListRow
            icon="business"
            tone="info"
            title={t("account.clients")}
            subtitle={t("account.clientsHint")}
            onPress={() => navigation.navigate("ProviderOrganizations")}
          />
        </ListGroup>
      ) : null}
      {isInCommunity ? (
        <>
          <SectionHeader title={t("account.communities")} />
          <OrganizationList />
        </>
      ) : null}
      <SectionHeader title={t("account.appearance")} />
      <SegmentedControl
        options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
        value={theme}
        onChange={setThemePreference}
      />
      <SectionHeader title={t(hasNotifications ? "account.general" : "account.help")} />
      <ListGroup>
        {hasNotifications ? (
          <ListRow
            icon="notifications-outline"
            title={t("account.notifications")}
            onPress={() => navigation.navigate("NotificationSettings")}
          />
        ) : null}
        <ListRow
          icon="help-buoy-outline"
          title={t("account.support")}
          onPress={() => void openLink(links.supportUrl)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t("account.privacy")}
          onPress={() => void openLink(links.privacyPolicyUrl)}
        />
      </ListGroup>
      <SignOutButton />
      <Column gap="none">
        {isInCommunity ? <LeaveOrganizationButton /> : null}
        <Button
          variant="dangerLink"
          label={t("deletion.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Column>
    </Screen>
  );
}
