import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function InspectionDetailScreen() {
  return <Screen header={<TabHeader title="InspectionDetail" />}>{null}</Screen>;
}
