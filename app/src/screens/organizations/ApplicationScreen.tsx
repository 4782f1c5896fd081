import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function ApplicationScreen() {
  return <Screen header={<TabHeader title="Application" />}>{null}</Screen>;
}
