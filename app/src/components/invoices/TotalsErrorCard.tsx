import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { ListGroup, ListRow } from "../ui/ListRow";

/** Replaces a card of totals whose query failed. */
export function TotalsErrorCard({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation(["invoices", "common"]);
  return (
    <ListGroup>
      <ListRow
        icon="alert-circle"
        tone="danger"
        title={t("totalsFailed")}
        trailing={<Button variant="link" label={t("common:retry")} onPress={onRetry} />}
      />
    </ListGroup>
  );
}
