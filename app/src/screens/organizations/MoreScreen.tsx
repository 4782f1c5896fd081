import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function MoreScreen() {
  return <Screen header={<TabHeader title="More" />}>{null}</Screen>;
}
