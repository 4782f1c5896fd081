import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function ChatScreen() {
  return <Screen header={<TabHeader title="Chat" />}>{null}</Screen>;
}
