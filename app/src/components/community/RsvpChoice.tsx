import type { RsvpAnswer } from "@commonkeep/domain/community/documents";
import { useTranslation } from "react-i18next";
import { saveRsvp } from "../../api/community";
import { useOwnRsvp } from "../../hooks/community/useOwnRsvp";
import { usePushPrompt } from "../../hooks/notifications/usePushPrompt";
import { useSession } from "../../hooks/useSession";
import { useServices } from "../../services/useServices";
import { showErrorToast } from "../../stores/overlayStore";
import { useIsOffline } from "../../stores/sessionStore";
import { AnswerChoice } from "../ui/AnswerChoice";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

export function RsvpChoice({ eventId }: { eventId: string }) {
  const { t } = useTranslation("community");
  const { firebase } = useServices();
  const { uid } = useSession();
  const ownAnswer = useOwnRsvp(eventId);
  const isOffline = useIsOffline();
  const promptForPush = usePushPrompt();

  async function saveAnswer(answer: RsvpAnswer) {
    await saveRsvp(firebase, eventId, uid, answer);
    // Those going are told of changes by push.
    if (answer === "yes") promptForPush();
  }

  return (
    <Column gap="sm">
      <Text variant="label" aria-live="polite">
        {ownAnswer ? t(`rsvp.own.${ownAnswer}`) : t("rsvp.question")}
      </Text>
      <AnswerChoice<RsvpAnswer>
        options={[
          { value: "yes", label: t("rsvp.answers.yes"), icon: "checkmark-circle", tone: "primary" },
          { value: "no", label: t("rsvp.answers.no"), icon: "close-circle", tone: "neutral" },
        ]}
        value={ownAnswer}
        disabled={isOffline}
        onChange={(answer) => void saveAnswer(answer).catch(showErrorToast)}
      />
    </Column>
  );
}
