import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { memo } from "react";
import { formatAge, formatUnit, joinDetails } from "../../i18n/formatters";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { formatRequestNumber, getManagerStatus } from "../requests/requestLabels";
import { ListRow } from "../ui/ListRow";

interface RelatedRequestRowProps {
  request: MaintenanceRequest;
  relation: "similar" | "earlier";
}

export const RelatedRequestRow = memo(function RelatedRequestRow({
  request,
  relation,
}: RelatedRequestRowProps) {
  const navigation = useStackNavigation();
  const isSimilar = relation === "similar";
  return (
    <ListRow
      icon={isSimilar ? "copy-outline" : "time-outline"}
      tone={isSimilar ? "info" : "neutral"}
      title={getRequestTitle(request)}
      subtitle={joinDetails(
        formatRequestNumber(request),
        isSimilar && formatUnit(request.unit),
        formatAge(request.createdAt, new Date(), true),
        getManagerStatus(request).label,
      )}
      onPress={() => navigation.push("RequestDetail", { requestId: request.id })}
    />
  );
});
