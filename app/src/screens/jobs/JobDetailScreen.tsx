import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function JobDetailScreen() {
  return <Screen header={<TabHeader title="JobDetail" />}>{null}</Screen>;
}
