import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function JobsScreen() {
  return <Screen header={<TabHeader title="Jobs" />}>{null}</Screen>;
}
