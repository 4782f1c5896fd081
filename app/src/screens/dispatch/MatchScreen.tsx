import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function MatchScreen() {
  return <Screen header={<TabHeader title="Match" />}>{null}</Screen>;
}
