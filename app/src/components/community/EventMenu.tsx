import type { CommunityEvent } from "@commonkeep/domain/community/documents";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { MenuButton } from "../ui/MenuButton";
import { ReasonSheet } from "../ui/ReasonSheet";

const CANCEL_REASONS = ["weather", "attendance", "postponed"] as const;

/** A manager's header button: edit or cancel. */
export function EventMenu({ event }: { event: CommunityEvent }) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const cancelEvent = useOperation("cancelEvent");
  const [isCancelling, setIsCancelling] = useState(false);

  async function submitCancellation(reason: string) {
    await cancelEvent({ orgId: event.orgId, eventId: event.id, reason });
    showToast(t("event.canceledToast"));
  }

  return (
    <>
      <MenuButton
        title={event.title}
        actions={[
          {
            label: t("event.edit"),
            icon: "create-outline",
            requiresNetwork: true,
            onPress: () => navigation.navigate("EventEditor", { eventId: event.id }),
          },
          event.endsAt > new Date() && {
            label: t("event.cancel"),
            icon: "close-circle-outline",
            isDestructive: true,
            requiresNetwork: true,
            onPress: () => setIsCancelling(true),
          },
        ]}
      />
      {isCancelling ? (
        <ReasonSheet
          title={t("event.cancel")}
          subtitle={t("event.cancelSubtitle")}
          confirmLabel={t("event.cancel")}
          isOptional
          suggestions={CANCEL_REASONS.map((reason) => t(`event.cancelReasons.${reason}`))}
          onSubmit={submitCancellation}
          onClose={() => setIsCancelling(false)}
        />
      ) : null}
    </>
  );
}
