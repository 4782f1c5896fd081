import type { InviteCode } from "@commonkeep/domain/organizations/documents";
import { buildJoinLink, formatInviteCode } from "@commonkeep/domain/organizations/inviteCodes";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Share, StyleSheet } from "react-native";
import { usePushPrompt } from "../../hooks/notifications/usePushPrompt";
import { useOperation } from "../../hooks/useOperation";
import { useCommunity } from "../../hooks/useSession";
import { formatInstant } from "../../i18n/formatters";
import { copyText } from "../../services/copyText";
import { showDialog, showToast } from "../../stores/overlayStore";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { MenuButton } from "../ui/MenuButton";
import { Text } from "../ui/Text";
import { QrCode } from "./QrCode";

function CodeMenuButton({ inviteCode }: { inviteCode: InviteCode }) {
  const { t } = useTranslation("organizations");
  const createInviteCode = useOperation("createInviteCode");
  const revokeInviteCode = useOperation("revokeInviteCode");
  const { id: code, orgId, role, propertyId } = inviteCode;

  async function confirmRevocation(intent: "revoke" | "replace") {
    const isConfirmed = await showDialog({
      title: t(`invites.${intent}Title`),
      message: t("invites.revokeMessage"),
      icon: "key",
      tone: "danger",
      confirmLabel: t(`invites.${intent}Confirm`),
    });
    if (!isConfirmed) return;
    await revokeInviteCode({ code });
    if (intent === "replace") await createInviteCode({ orgId, role, propertyId });
    showToast(t(`invites.${intent}Done`));
  }

  return (
    <MenuButton
      label={t("invites.options")}
      title={formatInviteCode(code)}
      actions={[
        {
          label: t("invites.copyCode"),
          icon: "copy-outline",
          onPress: () => copyText(formatInviteCode(code), t("invites.codeCopied")),
        },
        {
          label: t("invites.copyLink"),
          icon: "link-outline",
          onPress: () => copyText(buildJoinLink(code), t("invites.linkCopied")),
        },
        {
          label: t("invites.replace"),
          icon: "refresh-outline",
          requiresNetwork: true,
          onPress: () => confirmRevocation("replace"),
        },
        {
          label: t("invites.revoke"),
          icon: "close-circle-outline",
          isDestructive: true,
          requiresNetwork: true,
          onPress: () => confirmRevocation("revoke"),
        },
      ]}
    />
  );
}

export const InviteCodeCard = memo(function InviteCodeCard({
  inviteCode,
}: {
  inviteCode: InviteCode;
}) {
  const { t } = useTranslation("organizations");
  const { name } = useCommunity().organization;
  const promptForPush = usePushPrompt();
  const { id, role, expiresAt } = inviteCode;
  const code = formatInviteCode(id);
  const link = buildJoinLink(id);

  async function shareInvite() {
    await Share.share({ message: t(`invites.${role}ShareText`, { name, code, link }) });
    promptForPush();
  }

  return (
    <Card gap="lg">
      <Column gap="sm" align="center">
        <QrCode text={link} label={t("invites.qrLabel")} />
        <Text
          selectable
          variant="title"
          align="center"
          aria-label={t("invites.codeLabel", { code: [...id].join(" ") })}
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="detail" color="textSecondary" align="center">
          {expiresAt
            ? t("invites.managerExplanation", { date: formatInstant(expiresAt, "weekdayMonthDay") })
            : t("invites.residentExplanation")}
        </Text>
      </Column>
      <Row gap="sm">
        <Button
          fill
          compact
          icon="share-outline"
          label={t("invites.share")}
          onPress={shareInvite}
        />
        <CodeMenuButton inviteCode={inviteCode} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
