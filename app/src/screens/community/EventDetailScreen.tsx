import { useTranslation } from "react-i18next";
import { selectEvent } from "../../api/community";
import { EventHistory } from "../../components/community/EventHistory";
import { EventMenu } from "../../components/community/EventMenu";
import { EventOverview } from "../../components/community/EventOverview";
import { RsvpChoice } from "../../components/community/RsvpChoice";
import { StackHeader } from "../../components/ui/Headers";
import { QueryView } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useCommunity } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

export function EventDetailScreen() {
  const { t } = useTranslation("community");
  const { organization, isManager } = useCommunity();
  const { eventId } = useRouteParams<"EventDetail">();
  const query = useLiveDocument(selectEvent(eventId));
  const now = useNow();
  const activeEvent = query.data?.cancelledAt ? undefined : query.data;
  const isOpen = activeEvent !== undefined && activeEvent.endsAt > now;

  return (
    <Screen
      header={
        <StackHeader
          title={t("event.title")}
          subtitle={organization.name}
          actions={isManager && activeEvent ? <EventMenu event={activeEvent} /> : null}
        />
      }
      footer={isOpen ? <RsvpChoice eventId={eventId} /> : null}
    >
      <QueryView query={query} skeleton="detail">
        {(event) => (
          <>
            <EventOverview event={event} isOpen={isOpen} />
            <EventHistory event={event} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
