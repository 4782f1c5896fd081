import {
  ORGANIZATION_TYPES,
  type Organization,
  type ResolvedAddress,
} from "@commonkeep/domain/organizations/documents";
import { organizationOperations } from "@commonkeep/domain/organizations/operations";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDraft } from "../../hooks/useDraft";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSession } from "../../hooks/useSession";
import { ActionRow } from "../ui/ActionRow";
import { ListGroup, ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { StepProgress } from "../ui/ProgressBar";
import { Screen } from "../ui/Screen";
import { SubmitButton } from "../ui/SubmitButton";
import { FormTextField } from "../ui/TextField";
import { Tile } from "../ui/Tile";
import { AddressField } from "./AddressField";
import { OnboardingHeader } from "./OnboardingHeader";

const TYPE_ICONS = { association: "people", landlord: "business" } as const;

const formSchema = organizationOperations.submitApplication.input.omit({ operationId: true });

const draftSchema = z.object({
  name: z.string(),
  type: z.enum(ORGANIZATION_TYPES),
  address: z.string(),
});

interface ApplicationFormProps {
  /** The declined application that this one replaces. */
  declined?: Organization;
  onBack?(): void;
}

interface LoadedFormProps extends ApplicationFormProps {
  draft: ReturnType<typeof useDraft<z.infer<typeof draftSchema>>>;
}

function LoadedForm({ declined, onBack, draft }: LoadedFormProps) {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const isSigningUp = !useSession().membership && !declined;
  const submitApplication = useOperation("submitApplication");
  const { initialDraft, saveDraft, clearDraft } = draft;
  const { name = "", type = "association", address = "" } = initialDraft ?? declined ?? {};
  const { control, handleSubmit, setValue, subscribe } = useSchemaForm(formSchema, {
    name,
    type,
    address,
  });
  const { field: typeField } = useController({ control, name: "type" });
  const [location, setLocation] = useState<ResolvedAddress | null>(null);
  const [operationId] = useState(randomUUID);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe, saveDraft],
  );

  const submitForm = handleSubmit(async (application) => {
    await submitApplication({ ...application, operationId });
    await clearDraft();
  });

  return (
    <Screen
      header={
        <OnboardingHeader
          title={t(declined ? "application.editTitle" : "application.title")}
          subtitle={isSigningUp ? t("application.step") : undefined}
          onBack={onBack}
        />
      }
      footer={
        <SubmitButton
          label={t(declined ? "application.resubmit" : "application.submit")}
          disabled={!location}
          onPress={submitForm}
        />
      }
    >
      {isSigningUp ? <StepProgress completedCount={3} stepCount={3} /> : null}
      {declined?.declineReason ? (
        <Notice
          tone="warning"
          title={t("application.declineReason")}
          message={declined.declineReason}
        />
      ) : null}
      <FormTextField
        control={control}
        name="name"
        label={t("application.name")}
        placeholder={t("application.namePlaceholder")}
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ActionRow role="radiogroup">
        {ORGANIZATION_TYPES.map((option) => (
          <Tile
            key={option}
            title={t(`types.${option}`)}
            icon={TYPE_ICONS[option]}
            tone={typeField.value === option ? "primary" : "neutral"}
            selected={typeField.value === option}
            onPress={() => typeField.onChange(option)}
          />
        ))}
      </ActionRow>
      <AddressField
        label={t("application.address")}
        initialAddress={address}
        onChangeText={(text) => setValue("address", text)}
        onResolved={setLocation}
      />
      {isSigningUp ? (
        <ListGroup>
          <ListRow
            icon="key-outline"
            title={t("application.haveCode")}
            subtitle={t("application.haveCodeHint")}
            onPress={() => navigation.navigate("JoinCommunity", undefined, { pop: true })}
          />
        </ListGroup>
      ) : null}
    </Screen>
  );
}

/** The whole screen on which a manager applies. What they type is kept as a draft. */
export function ApplicationForm(props: ApplicationFormProps) {
  const draft = useDraft(`application/${props.declined?.id ?? "new"}`, draftSchema);
  return draft.isLoaded ? <LoadedForm {...props} draft={draft} /> : null;
}
