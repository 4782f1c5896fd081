import type { Inspection } from "@commonkeep/domain/inspections/documents";
import { wasRemindedToday } from "@commonkeep/domain/inspections/schedule";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { useOperation } from "../../hooks/useOperation";
import { formatUnit } from "../../i18n/formatters";
import { showToast } from "../../stores/overlayStore";
import { SubmitButton } from "../ui/SubmitButton";

interface ReminderButtonProps {
  inspection: Inspection;
  /** A short link for a list row, in place of a full button. */
  inline?: boolean;
}

export function ReminderButton({ inspection, inline }: ReminderButtonProps) {
  const { t } = useTranslation("inspections");
  const sendReminder = useOperation("sendInspectionReminder");
  const isSent = wasRemindedToday(inspection, useNow());

  async function remindTenants() {
    await sendReminder({ inspectionId: inspection.id });
    showToast(t("reminder.toast"));
  }

  if (!inline) {
    return (
      <SubmitButton
        icon="notifications-outline"
        label={t(isSent ? "reminder.sentToday" : "reminder.send")}
        disabled={isSent}
        onPress={remindTenants}
      />
    );
  }
  return (
    <SubmitButton
      variant="link"
      label={t(isSent ? "reminder.sent" : "reminder.short")}
      accessibleName={
        isSent ? t("reminder.sentToday") : t("reminder.name", { unit: formatUnit(inspection.unit) })
      }
      disabled={isSent}
      onPress={remindTenants}
    />
  );
}
