import { useTranslation } from "react-i18next";
import { selectAmenity } from "../../api/amenities";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { QueryView } from "../ui/QueryView";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

export function HouseRulesSheet({ amenityId, onClose }: { amenityId: string; onClose(): void }) {
  const { t } = useTranslation("amenities");
  const amenity = useLiveDocument(selectAmenity(amenityId));
  return (
    <Sheet title={t("houseRules")} subtitle={amenity.data?.name} onClose={onClose}>
      <QueryView query={amenity} skeleton="card" compact>
        {({ houseRules }) => <Text>{houseRules ?? t("mine.noRules")}</Text>}
      </QueryView>
    </Sheet>
  );
}
