import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function SignInScreen() {
  return <Screen header={<TabHeader title="SignIn" />}>{null}</Screen>;
}
