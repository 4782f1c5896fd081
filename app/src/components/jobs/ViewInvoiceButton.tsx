import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";

export function ViewInvoiceButton({ jobId }: { jobId: string }) {
  const { t } = useTranslation("jobs");
  const navigation = useNavigation();
  return (
    <Button
      label={t("actions.viewInvoice")}
      icon="receipt-outline"
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: jobId }, { pop: true })}
    />
  );
}
