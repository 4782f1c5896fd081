import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { selectProviderRelation } from "../../api/dispatch";
import { useBlockAction } from "../../hooks/dispatch/useBlockAction";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { SubmitButton } from "../ui/SubmitButton";

/** Lets the provider block or unblock the organization that sent `offer`. */
export function BlockOrganizationButton({ offer }: { offer: Offer }) {
  const [relation] = useLiveQuery(selectProviderRelation(offer.orgId, offer.providerId)).data;
  const { label, isDestructive, onPress } = useBlockAction(offer, relation);
  return (
    <SubmitButton variant={isDestructive ? "dangerLink" : "link"} label={label} onPress={onPress} />
  );
}
