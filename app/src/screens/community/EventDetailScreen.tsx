import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function EventDetailScreen() {
  return <Screen header={<TabHeader title="EventDetail" />}>{null}</Screen>;
}
