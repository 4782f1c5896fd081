import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function JoinCommunityScreen() {
  return <Screen header={<TabHeader title="JoinCommunity" />}>{null}</Screen>;
}
