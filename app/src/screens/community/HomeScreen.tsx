import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function HomeScreen() {
  return <Screen header={<TabHeader title="Home" />}>{null}</Screen>;
}
