import { memo } from "react";
import { useTranslation } from "react-i18next";
import { selectMembership } from "../../api/organizations";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit } from "../../i18n/formatters";
import { useIsOffline } from "../../stores/sessionStore";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";

/** The person behind an RSVP, which holds only a uid. Only a manager can read the name. */
export const GuestRow = memo(function GuestRow({ userId }: { userId: string }) {
  const { t } = useTranslation(["community", "common"]);
  const { orgId } = useCommunity();
  const { status, data: guest } = useLiveDocument(selectMembership(orgId, userId));
  const isOffline = useIsOffline();

  function describeMissingGuest(): string {
    if (status === "ready" || status === "unavailable") return t("rsvp.formerResident");
    return t(status === "error" || isOffline ? "rsvp.nameUnavailable" : "common:states.loading");
  }

  if (!guest)
    return (
      <ListRow
        title={describeMissingGuest()}
        titleColor="textSecondary"
        leading={<Avatar name="" />}
      />
    );
  return (
    <ListRow
      title={guest.displayName}
      subtitle={guest.unit ? formatUnit(guest.unit) : t("rsvp.manager")}
      leading={<Avatar name={guest.displayName} />}
    />
  );
});
