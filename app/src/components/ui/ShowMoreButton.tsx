import { useTranslation } from "react-i18next";
import { Button } from "./Button";

/** Loads the next page of a query. */
export function ShowMoreButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return <Button variant="link" label={t("showMore")} onPress={onPress} />;
}
