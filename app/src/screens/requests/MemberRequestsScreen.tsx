import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function MemberRequestsScreen() {
  return <Screen header={<TabHeader title="MemberRequests" />}>{null}</Screen>;
}
