import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function PeopleScreen() {
  return <Screen header={<TabHeader title="People" />}>{null}</Screen>;
}
