import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function OwnTechniciansScreen() {
  return <Screen header={<TabHeader title="OwnTechnicians" />}>{null}</Screen>;
}
