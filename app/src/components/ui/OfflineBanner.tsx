import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { formatAge } from "../../i18n/formatters";
import { useIsOffline } from "../../stores/sessionStore";
import { radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export const ReportMirroredAtContext = createContext<(mirroredAt: Date | null) => void>(
  () => undefined,
);

export function useReportMirroredAt() {
  return use(ReportMirroredAtContext);
}

/** Renders nothing while online. */
export function OfflineBanner({ mirroredAt }: { mirroredAt: Date | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <Row gap="sm" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" color="textSecondary" />
      <Text variant="label">{t("offline.banner")}</Text>
      <Text variant="detail" color="textSecondary" fill>
        {mirroredAt
          ? t("offline.savedAt", { age: formatAge(mirroredAt, new Date(), true) })
          : t("offline.readOnly")}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
