import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function InvoiceEditorScreen() {
  return <Screen header={<TabHeader title="InvoiceEditor" />}>{null}</Screen>;
}
