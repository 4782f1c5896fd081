import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function NewRequestScreen() {
  return <Screen header={<TabHeader title="NewRequest" />}>{null}</Screen>;
}
