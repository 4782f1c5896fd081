import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function InvoicesScreen() {
  return <Screen header={<TabHeader title="Invoices" />}>{null}</Screen>;
}
