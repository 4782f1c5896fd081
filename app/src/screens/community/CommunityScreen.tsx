import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function CommunityScreen() {
  return <Screen header={<TabHeader title="Community" />}>{null}</Screen>;
}
