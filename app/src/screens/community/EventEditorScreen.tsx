import { useTranslation } from "react-i18next";
import { selectEvent } from "../../api/community";
import { EventForm } from "../../components/community/EventForm";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { useFirstProperty } from "../../hooks/organizations/useFirstProperty";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useRouteParams } from "../../navigation/useRouteParams";

export function EventEditorScreen() {
  const { t } = useTranslation("community");
  const eventId = useRouteParams<"EventEditor">()?.eventId;
  const event = useLiveDocument(eventId ? selectEvent(eventId) : null);
  const firstProperty = useFirstProperty();
  const timeZoneSource = eventId ? event : firstProperty;
  const timeZone = timeZoneSource.data?.timeZone;
  if (timeZone) return <EventForm existing={event.data} timeZone={timeZone} />;
  return (
    <QueryFallbackScreen
      title={t(eventId ? "event.edit" : "create.event")}
      query={timeZoneSource}
      skeleton="form"
    />
  );
}
