import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function OffersScreen() {
  return <Screen header={<TabHeader title="Offers" />}>{null}</Screen>;
}
