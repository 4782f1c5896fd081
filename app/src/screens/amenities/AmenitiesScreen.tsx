import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function AmenitiesScreen() {
  return <Screen header={<TabHeader title="Amenities" />}>{null}</Screen>;
}
