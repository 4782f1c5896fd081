import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectProperty } from "../../api/session";
import { RequestFormView } from "../../components/requests/RequestFormView";
import { Button } from "../../components/ui/Button";
import { StackHeader } from "../../components/ui/Headers";
import { Icon } from "../../components/ui/Icon";
import { Row } from "../../components/ui/Layout";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { Text } from "../../components/ui/Text";
import { usePushPrompt } from "../../hooks/notifications/usePushPrompt";
import {
  createRequestDraft,
  getPrefillKey,
  hasDraftContent,
  requestDraftSchema,
  type RequestPrefill,
} from "../../hooks/requests/requestDraft";
import { useDraft } from "../../hooks/useDraft";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { useRouteParams } from "../../navigation/useRouteParams";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { showDialog, showToast } from "../../stores/overlayStore";

function NewRequestHeader() {
  const { t } = useTranslation("requests");
  const { isManager, membership, organization } = useCommunity();
  const { propertyId, unit } = membership;
  const property = useLiveDocument(!isManager && propertyId ? selectProperty(propertyId) : null);
  if (isManager) return <StackHeader title={t("newRequest")} subtitle={organization.name} />;
  return (
    <StackHeader
      title={t("reportIssue")}
      subtitle={joinDetails(property.data?.name, formatUnit(unit))}
    />
  );
}

function DraftNotice({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation(["requests", "common"]);

  async function confirmDiscard() {
    const isConfirmed = await showDialog({
      title: t("form.discardTitle"),
      message: t("form.discardMessage"),
      icon: "trash",
      tone: "danger",
      confirmLabel: t("common:discard.confirm"),
      cancelLabel: t("common:discard.cancel"),
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Row gap="sm">
      <Icon name="document-text-outline" size={18} color="textSecondary" />
      <Text variant="detail" color="textSecondary" fill>
        {t("form.draftRestored")}
      </Text>
      <Button variant="link" label={t("form.startOver")} onPress={() => void confirmDiscard()} />
    </Row>
  );
}

function DraftedRequestForm({ prefill }: { prefill: RequestPrefill | undefined }) {
  const { t } = useTranslation("requests");
  const navigation = useStackNavigation();
  const promptForPush = usePushPrompt();
  const { orgId, membership } = useCommunity();
  // A prefilled form has a draft of its own, so that it never overwrites what the user typed earlier.
  const draftName = `request/${orgId}/${prefill ? "prefilled" : "blank"}`;
  const { isLoaded, initialDraft, saveDraft, clearDraft } = useDraft(draftName, requestDraftSchema);
  const [newDraft] = useState(() => createRequestDraft(membership, prefill));
  const [isDiscarded, setIsDiscarded] = useState(false);
  const isRestored = !isDiscarded && initialDraft?.prefillKey === newDraft.prefillKey;
  const draft = isRestored ? initialDraft : newDraft;

  async function handleSent(requestId: string) {
    await clearDraft();
    showToast(t("form.sent"));
    // The user may have left the form while it was sending.
    if (navigation.isFocused()) navigation.replace("RequestDetail", { requestId });
    promptForPush();
  }

  if (!isLoaded) {
    return (
      <Screen header={<NewRequestHeader />}>
        <Skeleton shape="form" />
      </Screen>
    );
  }
  return (
    <RequestFormView
      key={draft.requestId}
      header={<NewRequestHeader />}
      notice={isRestored ? <DraftNotice onDiscard={() => setIsDiscarded(true)} /> : null}
      initialDraft={draft}
      onDraftChange={(next) => (hasDraftContent(next) ? saveDraft(next) : void clearDraft())}
      onSent={handleSent}
    />
  );
}

export function NewRequestScreen() {
  const prefill = useRouteParams<"NewRequest">()?.prefill;
  return <DraftedRequestForm key={getPrefillKey(prefill)} prefill={prefill} />;
}
