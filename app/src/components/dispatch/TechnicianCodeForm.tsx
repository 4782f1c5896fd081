import { dispatchOperations } from "@commonkeep/domain/dispatch/operations";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { getErrorReason } from "../../api/errors";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { showToast } from "../../stores/overlayStore";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { FormTextField } from "../ui/TextField";

/** Where a provider enters an organization's code. */
export function TechnicianCodeForm() {
  const { t } = useTranslation("dispatch");
  const redeemInvite = useOperation("redeemTechnicianInvite");
  const { control, handleSubmit, reset, setError } = useSchemaForm(
    dispatchOperations.redeemTechnicianInvite.input,
    { code: "" },
  );
  const { runAction: submitCode, isPending } = useAsyncAction(
    handleSubmit(async (input) => {
      try {
        const { orgName } = await redeemInvite(input);
        Keyboard.dismiss();
        reset();
        showToast(t("organizations.joined", { orgName }));
      } catch (error) {
        if (getErrorReason(error) !== "invalid_technician_code") throw error;
        setError("code", { message: "invalid_technician_code" });
      }
    }),
  );

  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="subheading">
          {t("organizations.codeTitle")}
        </Text>
        <Text variant="detail" color="textSecondary">
          {t("organizations.intro")}
        </Text>
      </Column>
      <FormTextField
        control={control}
        name="code"
        label={t("organizations.code")}
        placeholder={t("organizations.codePlaceholder")}
        icon="key-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        onSubmitEditing={() => void submitCode()}
      />
      <SubmitButton label={t("organizations.join")} busy={isPending} onPress={submitCode} />
    </Card>
  );
}
