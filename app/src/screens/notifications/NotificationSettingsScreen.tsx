import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function NotificationSettingsScreen() {
  return <Screen header={<TabHeader title="NotificationSettings" />}>{null}</Screen>;
}
