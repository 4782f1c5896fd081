import type { Organization } from "@commonkeep/domain/organizations/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useOperation } from "../../hooks/useOperation";
import { useSession } from "../../hooks/useSession";
import { formatDayAndTime } from "../../i18n/formatters";
import { showDialog } from "../../stores/overlayStore";
import { setActiveOrganization } from "../../stores/preferencesStore";
import { spacing } from "../../theme/scales";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { IconBox } from "../ui/IconBox";
import { Column } from "../ui/Layout";
import { ListGroup, ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { OnboardingHeader } from "./OnboardingHeader";

const STATUS_STYLES = {
  pending: { icon: "hourglass", tone: "warning" },
  approved: { icon: "checkmark-circle", tone: "primary" },
  declined: { icon: "close-circle", tone: "danger" },
} as const;

interface ApplicationStatusProps {
  application: Organization;
  onEdit(): void;
}

function StatusActions({ application, onEdit }: ApplicationStatusProps) {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { uid, membership } = useSession();
  const closeApplication = useOperation("closeApplication");
  const { id: orgId, status } = application;

  async function openOrganization() {
    await closeApplication({ orgId });
    setActiveOrganization(uid, orgId);
  }

  async function dismissApplication() {
    await closeApplication({ orgId });
    if (membership) navigation.goBack();
  }

  async function confirmWithdrawal() {
    const isConfirmed = await showDialog({
      title: t("application.withdrawTitle"),
      message: t("application.withdrawMessage"),
      icon: "arrow-undo",
      tone: "danger",
      confirmLabel: t("application.withdrawConfirm"),
    });
    if (isConfirmed) await dismissApplication();
  }

  if (status === "declined") {
    return (
      <>
        <Button label={t("application.edit")} onPress={onEdit} />
        {membership ? (
          <SubmitButton
            variant="link"
            label={t("application.dismiss")}
            onPress={dismissApplication}
          />
        ) : null}
      </>
    );
  }
  if (status === "approved") {
    return <SubmitButton label={t("application.open")} onPress={openOrganization} />;
  }
  return (
    <SubmitButton
      variant="secondary"
      label={t("application.withdraw")}
      onPress={confirmWithdrawal}
    />
  );
}

/** The whole screen that shows where an application stands. */
export function ApplicationStatus({ application, onEdit }: ApplicationStatusProps) {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { membership } = useSession();
  const { name, type, address, status, declineReason, createdAt } = application;
  const { icon, tone } = STATUS_STYLES[status];
  const title = t(`application.${status}Title`);
  useAnnouncement(title);

  return (
    <Screen
      header={<OnboardingHeader title={t("application.statusTitle")} />}
      footer={<StatusActions application={application} onEdit={onEdit} />}
    >
      <Column align="center" style={styles.summary}>
        <IconBox icon={icon} tone={tone} size={96} round />
        <Chip label={t(`application.${status}Chip`)} tone={tone} />
        <Column gap="xs">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`application.${status}Message`)}
          </Text>
        </Column>
      </Column>
      {declineReason ? (
        <Notice tone="warning" title={t("application.declineReason")} message={declineReason} />
      ) : null}
      <ListGroup>
        <ListRow icon="business-outline" title={name} subtitle={t(`types.${type}`)} />
        <ListRow icon="location-outline" title={address} subtitle={t("application.address")} />
        <ListRow
          icon="paper-plane-outline"
          title={formatDayAndTime(createdAt)}
          subtitle={t("application.submitted")}
        />
      </ListGroup>
      {membership ? null : (
        <Button
          variant="link"
          label={t("application.haveCode")}
          onPress={() => navigation.navigate("JoinCommunity")}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { padding: spacing.lg } });
