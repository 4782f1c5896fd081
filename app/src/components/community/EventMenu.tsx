import type { CommunityEvent } from "@commonkeep/domain/community/documents";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { ActionSheet } from "../ui/ActionSheet";
import { IconButton } from "../ui/IconButton";
import { ReasonSheet } from "../ui/ReasonSheet";

const CANCEL_REASONS = ["weather", "attendance", "postponed"] as const;

/** A manager's header button: edit or cancel. */
export function EventMenu({ event }: { event: CommunityEvent }) {
  const { t } = useTranslation(["community", "common"]);
  const navigation = useNavigation();
  const cancelEvent = useOperation("cancelEvent");
  const [openSheet, setOpenSheet] = useState<"menu" | "cancel" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function submitCancellation(reason: string) {
    await cancelEvent({ orgId: event.orgId, eventId: event.id, reason });
    showToast(t("event.canceledToast"));
  }

  return (
    <>
      <IconButton
        label={t("common:moreActions")}
        icon="ellipsis-horizontal"
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" ? (
        <ActionSheet
          title={event.title}
          onClose={closeSheet}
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
              onPress: () => setOpenSheet("cancel"),
            },
          ]}
        />
      ) : null}
      {openSheet === "cancel" ? (
        <ReasonSheet
          title={t("event.cancel")}
          subtitle={t("event.cancelSubtitle")}
          confirmLabel={t("event.cancel")}
          isOptional
          suggestions={CANCEL_REASONS.map((reason) => t(`event.cancelReasons.${reason}`))}
          onSubmit={submitCancellation}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
