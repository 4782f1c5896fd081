import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function MessagesScreen() {
  return <Screen header={<TabHeader title="Messages" />}>{null}</Screen>;
}
