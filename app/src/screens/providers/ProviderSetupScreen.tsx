import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function ProviderSetupScreen() {
  return <Screen header={<TabHeader title="ProviderSetup" />}>{null}</Screen>;
}
