import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function ManagerRequestsScreen() {
  return <Screen header={<TabHeader title="ManagerRequests" />}>{null}</Screen>;
}
