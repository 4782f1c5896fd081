import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { selectProviderRelation } from "../../api/dispatch";
import { useBlockAction } from "../../hooks/dispatch/useBlockAction";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { MenuButton } from "../ui/MenuButton";

/** The header button with which the provider blocks or unblocks the organization that sent `offer`. */
export function OfferMenuButton({ offer }: { offer: Offer }) {
  const [relation] = useLiveQuery(selectProviderRelation(offer.orgId, offer.providerId)).data;
  const blockAction = useBlockAction(offer, relation);
  return <MenuButton title={offer.orgName} actions={[blockAction]} />;
}
