import { memo } from "react";
import { useTranslation } from "react-i18next";
import { selectMembership } from "../../api/organizations";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit } from "../../i18n/formatters";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";

/** The person behind an RSVP, which holds only a uid. Only a manager can read the name. */
export const GuestRow = memo(function GuestRow({ userId }: { userId: string }) {
  const { t } = useTranslation(["community", "common"]);
  const { orgId } = useCommunity();
  const { status, data: guest } = useLiveDocument(selectMembership(orgId, userId));
  if (!guest) {
    const title = t(status === "loading" ? "common:states.loading" : "rsvp.formerResident");
    return <ListRow title={title} titleColor="textSecondary" leading={<Avatar name="" />} />;
  }
  return (
    <ListRow
      title={guest.displayName}
      subtitle={guest.unit ? formatUnit(guest.unit) : t("rsvp.manager")}
      leading={<Avatar name={guest.displayName} />}
    />
  );
});
