import { formatMoney, type Money } from "@commonkeep/domain/common/money";
import {
  createTextSchema,
  MAX_REASON_LENGTH,
  reasonSchema,
} from "@commonkeep/domain/common/schemas";
import type { CapRequest, Job } from "@commonkeep/domain/jobs/documents";
import { isAboveCap } from "@commonkeep/domain/jobs/jobState";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCapSchema } from "../../hooks/dispatch/useCapSchema";
import { useAnswerCapRequest } from "../../hooks/jobs/useAnswerCapRequest";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { showToast } from "../../stores/overlayStore";
import { AmountField } from "../invoices/AmountField";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { FormTextField } from "../ui/TextField";

const optionalNoteSchema = createTextSchema(0, MAX_REASON_LENGTH);

interface JobSheetProps {
  job: Job;
  onClose(): void;
}

interface CapSheetProps extends JobSheetProps {
  title: string;
  subtitle: string;
  textLabel: string;
  textSchema: z.ZodString;
  confirmLabel: string;
  onSubmit(amount: Money, text: string): Promise<void>;
}

/** Asks for an amount above the cap of `job`, and a text to go with it. */
function CapSheet({
  job,
  textLabel,
  textSchema,
  confirmLabel,
  onSubmit,
  ...sheetProps
}: CapSheetProps) {
  const { t } = useTranslation("jobs");
  const formSchema = z.object({
    amount: useCapSchema().pipe(
      z.string().refine((amount) => isAboveCap(job, amount), "cap_not_higher"),
    ),
    text: textSchema,
  });
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, { amount: "", text: "" });
  const { field, fieldState } = useController({ control, name: "amount" });
  const submitForm = handleSubmit(async ({ amount, text }) => {
    await onSubmit(amount, text);
    sheetProps.onClose();
  });
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedEdits={formState.isDirty}
      footer={<SubmitButton label={confirmLabel} onPress={submitForm} />}
    >
      <AmountField
        label={t("cap.amount")}
        currency={job.currency}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField control={control} name="text" label={textLabel} multiline />
    </Sheet>
  );
}

/** Where a provider asks for more than `capAmount`. */
export function RequestCapSheet({ capAmount, ...props }: JobSheetProps & { capAmount: Money }) {
  const { t } = useTranslation("jobs");
  const requestCapIncrease = useOperation("requestCapIncrease");

  async function submitRequest(amount: Money, reason: string) {
    await requestCapIncrease({ jobId: props.job.id, amount, reason });
    showToast(t("cap.sent"));
  }

  return (
    <CapSheet
      {...props}
      title={t("cap.askTitle")}
      subtitle={t("cap.askSubtitle", { amount: formatMoney(capAmount, props.job.currency) })}
      textLabel={t("cap.why")}
      textSchema={reasonSchema}
      confirmLabel={t("cap.send")}
      onSubmit={submitRequest}
    />
  );
}

/** Where a manager approves an amount other than the one asked for. */
export function CounterCapSheet({
  capRequest,
  ...props
}: JobSheetProps & { capRequest: CapRequest }) {
  const { t } = useTranslation("jobs");
  const { providerName, currency } = props.job;
  return (
    <CapSheet
      {...props}
      title={t("cap.approveOther")}
      subtitle={t("cap.approveOtherSubtitle", {
        name: providerName,
        amount: formatMoney(capRequest.amount, currency),
      })}
      textLabel={t("cap.note")}
      textSchema={optionalNoteSchema}
      confirmLabel={t("cap.approveConfirm")}
      onSubmit={useAnswerCapRequest(props.job, capRequest)}
    />
  );
}
