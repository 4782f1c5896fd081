import type { NotificationTarget } from "@commonkeep/domain/notifications/documents";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import isEqual from "react-fast-compare";
import { markNotificationsRead } from "../../api/notifications";
import { getAccountRoute } from "../../navigation/getAccountRoute";
import { ROUTES } from "../../navigation/routes";
import { useServices } from "../../services/useServices";
import {
  clearPendingTap,
  openNotification,
  useNotificationStore,
  type NotificationTap,
} from "../../stores/notificationStore";
import { cancelDialogs } from "../../stores/overlayStore";
import { setActiveOrganization } from "../../stores/preferencesStore";
import { hasAnyUnsavedEdits } from "../../stores/unsavedEdits";
import { confirmDiscard } from "../useDiscardGuard";
import { useSession } from "../useSession";

/** The screen of each target type, and the parameter that takes the target's id. Null opens the tabs. */
const DESTINATIONS: Record<
  NotificationTarget["type"],
  { name: keyof typeof ROUTES; idParam?: string } | null
> = {
  request: { name: "RequestDetail", idParam: "requestId" },
  offer: { name: "OfferDetail", idParam: "offerId" },
  job: { name: "JobDetail", idParam: "jobId" },
  invoice: { name: "InvoiceDetail", idParam: "invoiceId" },
  thread: { name: "Chat", idParam: "threadId" },
  announcement: { name: "AnnouncementDetail", idParam: "announcementId" },
  event: { name: "EventDetail", idParam: "eventId" },
  inspection: { name: "InspectionDetail", idParam: "inspectionId" },
  booking: { name: "MyBookings" },
  membership: { name: "People" },
  providerProfile: { name: "ProviderProfile" },
  technicians: { name: "OwnTechnicians" },
  organization: null,
};

/** Opens the screen of each tapped push, banner or row, first switching to its organization. */
export function useNotificationRouting(): void {
  const navigation = useNavigation();
  const { firebase, pushRegistrar } = useServices();
  const session = useSession();
  const pendingTap = useNotificationStore((state) => state.pendingTap);

  useEffect(
    () =>
      pushRegistrar.subscribeToTaps(({ notificationId, userId, orgId, targetType, targetId }) =>
        openNotification({
          userId,
          orgId: orgId || null,
          target: { type: targetType, id: targetId },
          unreadIds: [notificationId],
        }),
      ),
    [pushRegistrar],
  );

  function openTarget({ type, id }: NotificationTarget): void {
    const destination = DESTINATIONS[type];
    if (
      !destination ||
      !ROUTES[destination.name].accountRoutes.includes(getAccountRoute(session))
    ) {
      if (!hasAnyUnsavedEdits()) navigation.navigate("Tabs", undefined, { pop: true });
      return;
    }
    const params = destination.idParam ? { [destination.idParam]: id } : undefined;
    const currentRoute = navigation.getState()?.routes.at(-1);
    if (currentRoute?.name === destination.name && isEqual(currentRoute.params, params)) return;
    // `navigate` would reuse an open screen of the same name, along with its unsaved state.
    navigation.dispatch(StackActions.push(destination.name, params));
  }

  /** Replaces the navigator and every form in it. The tap stays pending for the new navigator. */
  async function switchOrganization(orgId: string, tap: NotificationTap): Promise<void> {
    if (hasAnyUnsavedEdits() && !(await confirmDiscard())) clearPendingTap(tap);
    else setActiveOrganization(session.uid, orgId);
  }

  const handleTap = useEffectEvent((tap: NotificationTap) => {
    const { userId, orgId, target, unreadIds } = tap;
    const { uid, organization, memberships } = session;
    if (userId !== uid) {
      clearPendingTap(tap);
      return;
    }
    cancelDialogs();
    const membership = memberships.find((candidate) => candidate.orgId === orgId);
    if (membership && membership.orgId !== organization?.id) {
      void switchOrganization(membership.orgId, tap);
      return;
    }
    clearPendingTap(tap);
    openTarget(target);
    // After a failure the notification merely stays unread.
    markNotificationsRead(firebase, uid, unreadIds).catch(() => undefined);
  });

  useEffect(() => {
    if (pendingTap) handleTap(pendingTap);
  }, [pendingTap]);
}
