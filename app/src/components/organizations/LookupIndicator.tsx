import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import type { Lookup } from "../../hooks/organizations/useLookup";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "../ui/Icon";

/** The spinner or check mark at the end of a field whose text is looked up on the server. */
export function LookupIndicator({ status }: Pick<Lookup<unknown>, "status">) {
  const { t } = useTranslation("organizations");
  const { colors } = useTheme();
  if (status === "found") return <Icon name="checkmark-circle" size={22} color="primary" />;
  if (status !== "pending") return null;
  return <ActivityIndicator aria-label={t("checking")} color={colors.primary} />;
}
