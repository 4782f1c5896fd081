import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function MyRequestsScreen() {
  return <Screen header={<TabHeader title="MyRequests" />}>{null}</Screen>;
}
