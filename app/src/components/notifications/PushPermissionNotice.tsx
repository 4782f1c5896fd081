import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useAttachPushToken } from "../../hooks/notifications/useAttachPushToken";
import { useIsAppActive } from "../../hooks/useIsAppActive";
import { useSession } from "../../hooks/useSession";
import { useServices } from "../../services/useServices";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";

interface PushPermissionNoticeProps {
  /** Renders nothing once the system prompt can no longer be shown. */
  hideAfterRefusal?: boolean;
}

/** Explains that pushes are off and offers to turn them on. Renders nothing while they are permitted. */
export function PushPermissionNotice({ hideAfterRefusal }: PushPermissionNoticeProps) {
  const { t } = useTranslation(["notifications", "common"]);
  const { permission } = useServices().pushRegistrar;
  const role = useSession().membership?.role ?? "provider";
  const attachPushToken = useAttachPushToken();
  const isActive = useIsAppActive();
  const [state, setState] = useState({ granted: true, canAskAgain: true });

  // Returning from Settings makes the app active again.
  useEffect(() => {
    if (isActive) void permission.getState().then(setState);
  }, [permission, isActive]);

  async function requestPermission() {
    setState(await permission.request());
    await attachPushToken();
  }

  if (state.granted || (hideAfterRefusal && !state.canAskAgain)) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t("refusal.title")}
      message={t(state.canAskAgain ? `prompt.reasons.${role}` : "refusal.message")}
    >
      <Row>
        <Button
          compact
          label={t(state.canAskAgain ? "refusal.turnOn" : "common:permissions.openSettings")}
          onPress={state.canAskAgain ? requestPermission : () => Linking.openSettings()}
        />
      </Row>
    </Notice>
  );
}
