import { formatInviteCode } from "@commonkeep/domain/organizations/inviteCodes";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { useOperation } from "../../hooks/useOperation";
import { useOperationResult } from "../../hooks/useOperationResult";
import { useCommunity } from "../../hooks/useSession";
import { copyText } from "../../services/copyText";
import { showDialog } from "../../stores/overlayStore";
import { radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { ActionRow } from "../ui/ActionRow";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { QueryFallback } from "../ui/QueryView";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";

/** The organization's code for technicians, to share, copy or replace. */
export function TechnicianInviteCard() {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const { orgId, organization } = useCommunity();
  const invite = useOperationResult("getTechnicianInviteCode", { orgId });
  const getInviteCode = useOperation("getTechnicianInviteCode");
  if (!invite.data) return <QueryFallback query={invite} skeleton="card" compact />;
  const code = formatInviteCode(invite.data.code);

  async function replaceCode() {
    const isConfirmed = await showDialog({
      title: t("ownTechnicians.replaceTitle"),
      message: t("ownTechnicians.replaceMessage"),
      icon: "refresh",
      tone: "danger",
      confirmLabel: t("ownTechnicians.replaceConfirm"),
    });
    if (!isConfirmed) return;
    await getInviteCode({ orgId, replacedCode: code });
    invite.retry();
  }

  const shareMessage = t("ownTechnicians.shareMessage", { orgName: organization.name, code });
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Text role="heading" variant="subheading">
          {t("ownTechnicians.inviteTitle")}
        </Text>
        <Text variant="detail" color="textSecondary">
          {t("ownTechnicians.inviteMessage")}
        </Text>
      </Column>
      <Column style={styles.code}>
        <Text
          variant="title"
          color="primary"
          align="center"
          selectable
          aria-label={t("ownTechnicians.codeName", { code })}
        >
          {code}
        </Text>
      </Column>
      <Column gap="xs">
        <ActionRow gap="sm">
          <Button
            fill
            compact
            variant="secondary"
            icon="copy-outline"
            label={t("ownTechnicians.copy")}
            onPress={() => copyText(code, t("ownTechnicians.copied"))}
          />
          <Button
            fill
            compact
            icon="share-outline"
            label={t("ownTechnicians.share")}
            onPress={() => Share.share({ message: shareMessage })}
          />
        </ActionRow>
        <SubmitButton variant="link" label={t("ownTechnicians.replace")} onPress={replaceCode} />
      </Column>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingBottom: spacing.xs },
  code: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.primaryTint },
}));
