import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function RequestDetailScreen() {
  return <Screen header={<TabHeader title="RequestDetail" />}>{null}</Screen>;
}
