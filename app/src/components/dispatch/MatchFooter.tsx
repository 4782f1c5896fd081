import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { OfferForm } from "../../hooks/dispatch/useOfferForm";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useCommunity } from "../../hooks/useSession";
import { AmountField } from "../invoices/AmountField";
import { Column, Row } from "../ui/Layout";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";

export function MatchFooter({ form, offerCount }: { form: OfferForm; offerCount: number }) {
  const { t } = useTranslation(["dispatch", "common"]);
  const { organization } = useCommunity();
  const isTextLarge = useIsTextLarge();
  const { field, fieldState } = useController({ control: form.control, name: "capAmount" });
  return (
    <>
      <Row>
        {isTextLarge ? null : (
          <Column gap="none" fill>
            <Text variant="bodyStrong">{t("match.cap")}</Text>
            <Text variant="detail" color="textSecondary">
              {t("common:optional")}
            </Text>
          </Column>
        )}
        <AmountField
          fill
          hideLabel={!isTextLarge}
          label={t("match.cap")}
          placeholder={t("match.noCap")}
          currency={organization.currency}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      </Row>
      <SubmitButton
        label={t("match.send", { count: offerCount })}
        icon={offerCount > 0 ? "paper-plane" : undefined}
        disabled={offerCount === 0}
        onPress={form.submitOffers}
      />
    </>
  );
}
