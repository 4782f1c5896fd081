import { useTranslation } from "react-i18next";
import { selectEvent, selectFirstProperty } from "../../api/community";
import { EventForm } from "../../components/community/EventForm";
import { StackHeader } from "../../components/ui/Headers";
import { QueryFallback } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

export function EventEditorScreen() {
  const { t } = useTranslation("community");
  const { orgId } = useCommunity();
  const eventId = useRouteParams<"EventEditor">()?.eventId;
  const event = useLiveDocument(eventId ? selectEvent(eventId) : null);
  const firstProperty = useLiveQuery(eventId ? null : selectFirstProperty(orgId));
  const timeZone = (event.data ?? firstProperty.data[0])?.timeZone;
  if (timeZone) return <EventForm existing={event.data} timeZone={timeZone} />;
  return (
    <Screen header={<StackHeader title={t(eventId ? "event.edit" : "create.event")} />}>
      <QueryFallback query={eventId ? event : firstProperty} skeleton="card" />
    </Screen>
  );
}
