import { TabHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";

export function AnnouncementDetailScreen() {
  return <Screen header={<TabHeader title="AnnouncementDetail" />}>{null}</Screen>;
}
