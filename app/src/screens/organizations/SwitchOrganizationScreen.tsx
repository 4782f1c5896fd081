import { useTranslation } from "react-i18next";
import { OrganizationList } from "../../components/organizations/OrganizationList";
import { StackHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";

export function SwitchOrganizationScreen() {
  const { t } = useTranslation("organizations");
  return (
    <Screen header={<StackHeader title={t("switcher.title")} />}>
      <Text color="textSecondary">{t("switcher.explanation")}</Text>
      <OrganizationList />
    </Screen>
  );
}
