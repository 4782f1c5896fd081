import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function InvoiceDetailScreen() {
  return <Screen header={<TabHeader title="InvoiceDetail" />}>{null}</Screen>;
}
