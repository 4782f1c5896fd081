import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function OfferDetailScreen() {
  return <Screen header={<TabHeader title="OfferDetail" />}>{null}</Screen>;
}
