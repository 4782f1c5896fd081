import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function InspectionsScreen() {
  return <Screen header={<TabHeader title="Inspections" />}>{null}</Screen>;
}
