import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function BookScreen() {
  return <Screen header={<TabHeader title="Book" />}>{null}</Screen>;
}
