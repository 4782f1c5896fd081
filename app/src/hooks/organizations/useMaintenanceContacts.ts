import { useTranslation } from "react-i18next";
import { selectManagers } from "../../api/organizations";
import type { Option } from "../../components/ui/ChoiceChips";
import { useLiveQuery } from "../useLiveQuery";
import { useCommunity } from "../useSession";

/** Returns the values that `maintenanceContactId` can take: null for the first manager, then each manager. */
export function useMaintenanceContacts(): Option<string | null>[] {
  const { t } = useTranslation("organizations");
  const { orgId, organization } = useCommunity();
  const managers = useLiveQuery(selectManagers(orgId)).data;
  const firstManager = managers.find(({ userId }) => userId === organization.managerIds[0]);
  const defaultLabel = firstManager
    ? t("properties.defaultContact", { name: firstManager.displayName })
    : t("properties.defaultContactUnnamed");
  return [
    { value: null, label: defaultLabel },
    ...managers.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
  ];
}
