import type { Hazard } from "@commonkeep/domain/diagnosis/documents";
import { useTranslation } from "react-i18next";
import { useSession } from "../../hooks/useSession";
import { callPhoneNumber } from "../../services/callPhoneNumber";
import { Button } from "../ui/Button";
import { Column } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";

/** Fixed safety steps for `hazards`, or general ones if it is empty, with call buttons. It needs no network. */
export function SafetyNotice({ hazards }: { hazards: readonly Hazard[] }) {
  const { t } = useTranslation("diagnosis");
  const { organization } = useSession();
  const [firstHazard, ...otherHazards] = hazards;
  const textKey = firstHazard ? (`hazards.${firstHazard}` as const) : "emergency";
  const organizationPhone = organization?.afterHoursPhone ?? organization?.officePhone;

  return (
    <Notice tone="danger" title={t(`${textKey}.title`)} message={t(`${textKey}.steps`)}>
      {otherHazards.map((hazard) => (
        <Column key={hazard} gap="none">
          <Text variant="bodyStrong" color="danger">
            {t(`hazards.${hazard}.title`)}
          </Text>
          <Text variant="detail">{t(`hazards.${hazard}.steps`)}</Text>
        </Column>
      ))}
      <Column gap="none">
        <Button
          compact
          variant="danger"
          icon="call"
          label={t("emergency.call")}
          onPress={() => callPhoneNumber(t("emergency.number"))}
        />
        {organizationPhone ? (
          <Button
            variant="dangerLink"
            icon="call-outline"
            label={t(
              organization?.afterHoursPhone ? "emergency.callAfterHours" : "emergency.callOffice",
            )}
            hint={organizationPhone}
            onPress={() => callPhoneNumber(organizationPhone)}
          />
        ) : null}
      </Column>
    </Notice>
  );
}
