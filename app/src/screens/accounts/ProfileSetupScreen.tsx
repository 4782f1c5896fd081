import { accountOperations } from "@commonkeep/domain/accounts/operations";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DisplayNameField } from "../../components/accounts/CredentialFields";
import { RoleCard } from "../../components/accounts/RoleCard";
import { Button } from "../../components/ui/Button";
import { FieldFrame } from "../../components/ui/FieldFrame";
import { StackHeader } from "../../components/ui/Headers";
import { Column } from "../../components/ui/Layout";
import { StepProgress } from "../../components/ui/ProgressBar";
import { Screen } from "../../components/ui/Screen";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { useSignOut } from "../../hooks/accounts/useSignOut";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { usePendingInviteStore } from "../../stores/pendingInviteStore";

const ROLE_ORDER = ["member", "manager", "provider"] as const;

export function ProfileSetupScreen() {
  const { t } = useTranslation("accounts");
  const createUserProfile = useOperation("createUserProfile");
  const signOut = useSignOut();
  const isInvited = usePendingInviteStore(({ code }) => code !== null);
  const { control, handleSubmit } = useSchemaForm(accountOperations.createUserProfile.input, {
    displayName: "",
    role: isInvited ? "member" : undefined,
  });
  const { field: roleField, fieldState: roleState } = useController({ control, name: "role" });

  return (
    <Screen
      header={
        <StackHeader
          title={t("profile.title")}
          subtitle={t("profile.step")}
          actions={<Button variant="link" label={t("account.signOut")} onPress={signOut} />}
        />
      }
      footer={
        <SubmitButton
          label={t("profile.submit")}
          onPress={handleSubmit((profile) => createUserProfile(profile))}
        />
      }
    >
      <StepProgress completedCount={2} stepCount={3} />
      <DisplayNameField control={control} name="displayName" returnKeyType="done" />
      <FieldFrame
        label={t("profile.role")}
        error={roleState.error ? t("profile.roleRequired") : undefined}
      >
        <Column role="radiogroup">
          {ROLE_ORDER.map((role) => (
            <RoleCard
              key={role}
              role={role}
              isSelected={roleField.value === role}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </Column>
      </FieldFrame>
    </Screen>
  );
}
