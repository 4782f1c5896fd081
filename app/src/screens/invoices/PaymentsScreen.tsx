import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function PaymentsScreen() {
  return <Screen header={<TabHeader title="Payments" />}>{null}</Screen>;
}
