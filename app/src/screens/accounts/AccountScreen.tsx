import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function AccountScreen() {
  return <Screen header={<TabHeader title="Account" />}>{null}</Screen>;
}
