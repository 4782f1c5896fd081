import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectRequest } from "../../api/requests";
import {
  hasManagerActions,
  ManagerRequestActions,
} from "../../components/requests/ManagerRequestActions";
import { RequestContent } from "../../components/requests/RequestContent";
import {
  formatRequestLocation,
  formatRequestNumber,
} from "../../components/requests/requestLabels";
import { RequestMenuButton } from "../../components/requests/RequestMenuButton";
import { RequestSheets, type RequestSheetName } from "../../components/requests/RequestSheets";
import { StackHeader } from "../../components/ui/Headers";
import { QueryView } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { useOpenChat } from "../../hooks/messages/useOpenChat";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { joinDetails } from "../../i18n/formatters";
import { useRouteParams } from "../../navigation/useRouteParams";

interface DetailHeaderProps {
  request: MaintenanceRequest | undefined;
  onOpenSheet(sheetName: RequestSheetName): void;
}

function DetailHeader({ request, onOpenSheet }: DetailHeaderProps) {
  const { t } = useTranslation("requests");
  if (!request) return <StackHeader title={t("detail.title")} />;
  return (
    <StackHeader
      title={getRequestTitle(request)}
      subtitle={joinDetails(formatRequestNumber(request), formatRequestLocation(request))}
      actions={<RequestMenuButton request={request} onOpenSheet={onOpenSheet} />}
    />
  );
}

function MessageMaintenanceButton({ orgId }: { orgId: string }) {
  const { t } = useTranslation("requests");
  const openChat = useOpenChat();
  return (
    <SubmitButton
      variant="secondary"
      icon="chatbubble-outline"
      label={t("detail.messageMaintenance")}
      onPress={() => openChat({ orgId })}
    />
  );
}

export function RequestDetailScreen() {
  const { requestId } = useRouteParams<"RequestDetail">();
  const { orgId, isManager } = useCommunity();
  const [sheetName, setSheetName] = useState<RequestSheetName | null>(null);
  const query = useLiveDocument(selectRequest(requestId));
  // A link can name a request of another of the user's organizations, where their role may differ.
  const request = query.data?.orgId === orgId ? query.data : undefined;

  function renderFooter() {
    if (!request) return null;
    if (!isManager) return <MessageMaintenanceButton orgId={orgId} />;
    if (!hasManagerActions(request)) return null;
    return <ManagerRequestActions request={request} onOpenSheet={setSheetName} />;
  }

  return (
    <Screen
      header={<DetailHeader request={request} onOpenSheet={setSheetName} />}
      footer={renderFooter()}
    >
      <QueryView query={{ ...query, data: request }} skeleton="detail">
        {(loadedRequest) => <RequestContent key={loadedRequest.id} request={loadedRequest} />}
      </QueryView>
      {request && sheetName ? (
        <RequestSheets request={request} sheetName={sheetName} onClose={() => setSheetName(null)} />
      ) : null}
    </Screen>
  );
}
