import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function NotificationsScreen() {
  return <Screen header={<TabHeader title="Notifications" />}>{null}</Screen>;
}
