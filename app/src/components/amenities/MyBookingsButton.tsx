import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";

export function MyBookingsButton() {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="secondary"
      label={t("mine.title")}
      onPress={() => navigation.navigate("MyBookings")}
    />
  );
}
