import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function MyBookingsScreen() {
  return <Screen header={<TabHeader title="MyBookings" />}>{null}</Screen>;
}
