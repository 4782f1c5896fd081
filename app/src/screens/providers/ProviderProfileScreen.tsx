import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function ProviderProfileScreen() {
  return <Screen header={<TabHeader title="ProviderProfile" />}>{null}</Screen>;
}
