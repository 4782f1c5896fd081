import {
  createTextSchema,
  MAX_REASON_LENGTH,
  reasonSchema,
} from "@commonkeep/domain/common/schemas";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { ChoiceChip } from "./ChoiceChips";
import { Row } from "./Layout";
import { Sheet } from "./Sheet";
import { SubmitButton } from "./SubmitButton";
import { FormTextField } from "./TextField";

const requiredReasonSchema = z.object({ reason: reasonSchema });
const optionalReasonSchema = z.object({ reason: createTextSchema(0, MAX_REASON_LENGTH) });

interface ReasonSheetProps {
  title: string;
  /** Says who will read the reason. */
  subtitle: string;
  confirmLabel: string;
  /** Common reasons that one tap fills in. */
  suggestions?: readonly string[];
  isDestructive?: boolean;
  /** Accepts an empty reason. */
  isOptional?: boolean;
  /** The field's label; defaults to "Reason". */
  label?: string;
  /** The sheet closes once this resolves, and keeps the text if it rejects. */
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the reason that rejecting, disputing, cancelling and closing require. */
export function ReasonSheet({
  title,
  subtitle,
  confirmLabel,
  suggestions,
  isDestructive = true,
  isOptional,
  label,
  onSubmit,
  onClose,
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue, formState } = useSchemaForm(
    isOptional ? optionalReasonSchema : requiredReasonSchema,
    { reason: "" },
  );
  const submitReason = handleSubmit(async ({ reason }) => {
    await onSubmit(reason);
    onClose();
  });
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      hasUnsavedEdits={formState.isDirty}
      footer={
        <SubmitButton
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          onPress={submitReason}
        />
      }
    >
      {suggestions ? (
        <Row gap="sm" wrap>
          {suggestions.map((suggestion) => (
            <ChoiceChip
              key={suggestion}
              label={suggestion}
              onPress={() => setValue("reason", suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      ) : null}
      <FormTextField
        control={control}
        name="reason"
        label={label ?? t("reason")}
        placeholder={isOptional ? t("optional") : undefined}
        multiline
      />
    </Sheet>
  );
}
