import { MAX_OFFER_COUNT } from "@commonkeep/domain/dispatch/offerRules";
import { defineDocument, defineQuery } from "./queries";

export function selectOffer(offerId: string) {
  return defineDocument("offers", offerId);
}

export function selectOpenOffers(providerId: string) {
  return defineQuery("offers", {
    where: [
      ["providerId", "==", providerId],
      ["status", "==", "sent"],
    ],
    orderBy: [["expiresAt", "asc"]],
  });
}

export function selectEarlierOffers(providerId: string) {
  return defineQuery("offers", {
    where: [
      ["providerId", "==", providerId],
      ["status", "in", ["accepted", "declined", "expired", "withdrawn"]],
    ],
    orderBy: [["createdAt", "desc"]],
  });
}

/** The offers of a request, newest first. One page holds at least the last `roundCount` rounds. */
export function selectRequestOffers(orgId: string, requestId: string, roundCount: number) {
  return defineQuery("offers", {
    where: [
      ["orgId", "==", orgId],
      ["requestId", "==", requestId],
    ],
    orderBy: [["createdAt", "desc"]],
    pageSize: roundCount * MAX_OFFER_COUNT,
  });
}

/** A query, because the rules deny reading a relation by id while it does not exist. */
export function selectProviderRelation(orgId: string, providerId: string) {
  return defineQuery("providerRelations", {
    where: [
      ["orgId", "==", orgId],
      ["providerId", "==", providerId],
    ],
    pageSize: 1,
  });
}

export function selectOrganizationRelations(orgId: string) {
  return defineQuery("providerRelations", {
    where: [["orgId", "==", orgId]],
    anyOf: [
      ["isPreferred", "==", true],
      ["isBlockedByOrganization", "==", true],
    ],
    orderBy: [["businessName", "asc"]],
  });
}

export function selectProviderRelations(providerId: string) {
  return defineQuery("providerRelations", {
    where: [["providerId", "==", providerId]],
    anyOf: [
      ["isPreferred", "==", true],
      ["isBlockedByProvider", "==", true],
    ],
    orderBy: [["orgName", "asc"]],
  });
}
