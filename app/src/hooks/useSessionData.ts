import { useMemo } from "react";
import {
  selectOrganization,
  selectOwnMemberships,
  selectProviderProfile,
  selectUser,
} from "../api/session";
import { usePreferencesStore } from "../stores/preferencesStore";
import { useLiveDocument, useLiveQuery, type LiveResult } from "./useLiveQuery";
import type { Session } from "./useSession";

/** Listens to everything that decides where `uid` lands in the app. */
export function useSessionData(uid: string): LiveResult<Session> {
  const user = useLiveDocument(selectUser(uid));
  const memberships = useLiveQuery(selectOwnMemberships(uid));
  const activeOrgId = usePreferencesStore((preferences) => preferences.activeOrgIds[uid]);
  const membership =
    memberships.data.find(({ orgId }) => orgId === activeOrgId) ?? memberships.data[0];
  const organization = useLiveDocument(membership ? selectOrganization(membership.orgId) : null);
  const providerProfile = useLiveDocument(
    user.data?.role === "provider" ? selectProviderProfile(uid) : null,
  );

  const session = useMemo(
    () => ({
      uid,
      user: user.data,
      memberships: memberships.data,
      membership,
      organization: organization.data,
      providerProfile: providerProfile.data,
    }),
    [uid, user.data, memberships.data, membership, organization.data, providerProfile.data],
  );

  const results = [user, memberships, organization, providerProfile];
  const unreadyResult = results.find(({ status }) => status !== "ready");
  return {
    status: unreadyResult?.status === "unavailable" ? "error" : (unreadyResult?.status ?? "ready"),
    data: session,
    mirroredAt: user.mirroredAt,
    retry: () => results.forEach((result) => result.retry()),
  };
}
