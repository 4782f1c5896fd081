import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function BookAsResidentScreen() {
  return <Screen header={<TabHeader title="BookAsResident" />}>{null}</Screen>;
}
