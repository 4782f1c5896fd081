import type { Thread } from "@commonkeep/domain/messages/documents";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { i18n } from "../../i18n/i18n";

/** Returns the labels of `thread` as `uid` sees it: the other side's name, who that is, and what the thread is about. */
export function describeThread(thread: Thread, uid: string) {
  const { participantNames, contactId, orgName, jobTitle, requestNumber } = thread;
  const counterpartId = thread.memberId ?? thread.providerId;
  const isCounterpart = uid === counterpartId;
  const otherSideId = isCounterpart ? contactId : counterpartId;
  // The unit comes first, so that a long property name cannot truncate it.
  const home = joinDetails(thread.unit && formatUnit(thread.unit), thread.propertyName);
  const affiliation = isCounterpart ? orgName : (thread.businessName ?? home);
  const jobLabel = [requestNumber && `#${requestNumber}`, jobTitle].filter(Boolean).join(" ");
  return {
    name: participantNames[otherSideId ?? ""] ?? i18n.t("messages:maintenance"),
    affiliation,
    topic: jobLabel || affiliation,
  };
}
