import type { NotificationKind } from "@commonkeep/domain/notifications/documents";
import type { Tone } from "../../theme/colors";
import type { IconName } from "../ui/Icon";
import { IconBox } from "../ui/IconBox";

export const KIND_APPEARANCES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  emergency: { icon: "warning", tone: "danger" },
  requests: { icon: "construct", tone: "primary" },
  offers: { icon: "paper-plane", tone: "warning" },
  jobs: { icon: "hammer", tone: "info" },
  invoices: { icon: "receipt", tone: "warning" },
  messages: { icon: "chatbubble", tone: "primary" },
  community: { icon: "megaphone", tone: "info" },
  bookings: { icon: "calendar", tone: "primary" },
  inspections: { icon: "clipboard", tone: "info" },
  account: { icon: "person", tone: "neutral" },
};

export function NotificationIcon({ kind }: { kind: NotificationKind }) {
  return <IconBox {...KIND_APPEARANCES[kind]} round />;
}
