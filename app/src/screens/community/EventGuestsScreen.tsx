import type { Rsvp, RsvpAnswer } from "@commonkeep/domain/community/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectEvent, selectRsvps } from "../../api/community";
import { GuestRow } from "../../components/community/GuestRow";
import { StackHeader } from "../../components/ui/Headers";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useRouteParams } from "../../navigation/useRouteParams";

const ANSWERS = ["yes", "no"] as const;

function renderGuest({ userId }: Rsvp) {
  return <GuestRow userId={userId} />;
}

export function EventGuestsScreen() {
  const { t } = useTranslation("community");
  const { eventId } = useRouteParams<"EventGuests">();
  const [answer, setAnswer] = useState<RsvpAnswer>("yes");
  const event = useLiveDocument(selectEvent(eventId)).data;
  const rsvps = useLiveQuery(selectRsvps(eventId, answer));

  const options = ANSWERS.map((value) => {
    const label = t(`rsvp.answers.${value}`);
    const total = event?.[`${value}Count`];
    return {
      value,
      label: total === undefined ? label : t("rsvp.filter", { answer: label, total }),
    };
  });

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t("event.guests")} subtitle={event?.title} />}
    >
      <QueryList
        grouped
        query={rsvps}
        renderItem={renderGuest}
        header={
          <SegmentedControl<RsvpAnswer> options={options} value={answer} onChange={setAnswer} />
        }
        empty={{
          icon: "people-outline",
          title: t(`rsvp.empty.${answer}`),
          message: t("rsvp.emptyHint"),
        }}
      />
    </Screen>
  );
}
