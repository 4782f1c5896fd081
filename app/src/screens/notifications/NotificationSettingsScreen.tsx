import type { Role } from "@commonkeep/domain/accounts/documents";
import { isKindEnabled, type NotificationKind } from "@commonkeep/domain/notifications/documents";
import { useTranslation } from "react-i18next";
import { setKindEnabled } from "../../api/notifications";
import { KIND_APPEARANCES } from "../../components/notifications/NotificationIcon";
import { PushPermissionNotice } from "../../components/notifications/PushPermissionNotice";
import { Chip } from "../../components/ui/Chip";
import { StackHeader } from "../../components/ui/Headers";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { SectionHeader } from "../../components/ui/SectionHeader";
import { Text } from "../../components/ui/Text";
import { ToggleRow } from "../../components/ui/Toggle";
import { useSession } from "../../hooks/useSession";
import { useServices } from "../../services/useServices";
import { showErrorToast } from "../../stores/overlayStore";
import { useIsOffline } from "../../stores/sessionStore";

const MUTABLE_KINDS_BY_ROLE: Record<Role, Exclude<NotificationKind, "emergency">[]> = {
  manager: [
    "messages",
    "requests",
    "offers",
    "jobs",
    "invoices",
    "community",
    "bookings",
    "inspections",
    "account",
  ],
  member: ["messages", "requests", "jobs", "community", "bookings", "inspections", "account"],
  provider: ["messages", "offers", "jobs", "invoices", "account"],
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation("notifications");
  const { firebase } = useServices();
  const { uid, user, membership } = useSession();
  const isOffline = useIsOffline();

  function describeKind(kind: NotificationKind) {
    const texts = { title: t(`kinds.${kind}.title`), subtitle: t(`kinds.${kind}.detail`) };
    return { ...KIND_APPEARANCES[kind], ...texts };
  }

  return (
    <Screen header={<StackHeader title={t("settings.title")} />}>
      <PushPermissionNotice />
      <ListGroup>
        <ListRow
          {...describeKind("emergency")}
          trailing={<Chip label={t("settings.alwaysOn")} tone="primary" />}
        />
      </ListGroup>
      <SectionHeader title={t("settings.heading")} />
      <ListGroup>
        {MUTABLE_KINDS_BY_ROLE[membership?.role ?? "provider"].map((kind) => (
          <ToggleRow
            key={kind}
            {...describeKind(kind)}
            value={isKindEnabled(user ?? {}, kind)}
            disabled={isOffline}
            onChange={(isEnabled) =>
              void setKindEnabled(firebase, uid, kind, isEnabled).catch(showErrorToast)
            }
          />
        ))}
      </ListGroup>
      <Text variant="detail" color="textSecondary" align="center">
        {t("settings.footer")}
      </Text>
    </Screen>
  );
}
