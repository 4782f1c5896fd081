import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getResidentId } from "@commonkeep/domain/requests/requestFields";
import { getRequestStage, isActiveStage } from "@commonkeep/domain/requests/requestStage";
import { useTranslation } from "react-i18next";
import { useOpenChat } from "../../hooks/messages/useOpenChat";
import { useCommunity } from "../../hooks/useSession";
import { joinDetails } from "../../i18n/formatters";
import { useIsOffline } from "../../stores/sessionStore";
import { Avatar } from "../ui/Avatar";
import { ContactRow } from "../ui/ContactRow";
import { IconButton } from "../ui/IconButton";
import { ListGroup, ListRow } from "../ui/ListRow";
import { formatRequestLocation } from "./requestLabels";

function ResidentRow({ request, name }: { request: MaintenanceRequest; name: string }) {
  const { t } = useTranslation("requests");
  const { orgId, organization } = useCommunity();
  const openChat = useOpenChat();
  const isOffline = useIsOffline();
  const memberId = getResidentId(request);
  const isManagerToo = organization.managerIds.includes(memberId);
  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={t(isManagerToo ? "detail.manager" : "detail.resident")}
      trailing={
        isManagerToo ? null : (
          <IconButton
            label={t("detail.messageResident", { name })}
            icon="chatbubble-outline"
            disabled={isOffline}
            onPress={() => openChat({ orgId, memberId })}
          />
        )
      }
    />
  );
}

/** Whose request it is, who filed it, where the problem is, and how a technician gets in. */
export function RequestFacts({ request }: { request: MaintenanceRequest }) {
  const { t } = useTranslation("requests");
  const { isManager } = useCommunity();
  const { contactName, reporterName, entryPermitted, entryNotes, phoneSharingPermitted } = request;
  const residentName = request.residentName ?? reporterName;
  const isFiledForOther = Boolean(contactName) || getResidentId(request) !== request.reporterId;
  const isActive = isActiveStage(getRequestStage(request));
  const entryTitle = t(entryPermitted ? "detail.entryPermitted" : "detail.entryNotPermitted");

  const rows = [
    isManager && contactName && (
      <ContactRow
        key="contact"
        name={contactName}
        detail={joinDetails(request.contactPhone, t("detail.contact"))}
        phone={request.contactPhone}
      />
    ),
    isManager && !contactName && residentName && (
      <ResidentRow key="resident" request={request} name={residentName} />
    ),
    isFiledForOther && reporterName && (
      <ListRow
        key="filer"
        icon="create-outline"
        title={t("detail.filedBy", { name: reporterName })}
      />
    ),
    <ListRow
      key="location"
      icon="location-outline"
      title={formatRequestLocation(request)}
      subtitle={request.propertyName}
    />,
    isActive && (request.unit || entryNotes) && (
      <ListRow
        key="entry"
        icon="key-outline"
        title={request.unit ? entryTitle : t("detail.access")}
        subtitle={entryNotes}
      />
    ),
    isActive && phoneSharingPermitted && (
      <ListRow
        key="phone"
        icon="call-outline"
        title={t("detail.phoneShared")}
        subtitle={t("detail.phoneSharedDetail")}
      />
    ),
  ].filter(Boolean);

  return <ListGroup>{rows}</ListGroup>;
}
