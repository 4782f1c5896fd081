import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function ProfileSetupScreen() {
  return <Screen header={<TabHeader title="ProfileSetup" />}>{null}</Screen>;
}
