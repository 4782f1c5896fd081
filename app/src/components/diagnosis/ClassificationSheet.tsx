import { CATEGORIES, TRADES, URGENCIES, type Category } from "@commonkeep/domain/common/trades";
import {
  DEFAULT_TRADE_BY_CATEGORY,
  getClassification,
} from "@commonkeep/domain/diagnosis/diagnosisState";
import {
  classificationSchema,
  MAX_LIKELY_CAUSE_LENGTH,
} from "@commonkeep/domain/diagnosis/operations";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { showToast } from "../../stores/overlayStore";
import { CATEGORY_ICONS } from "../requests/categoryIcons";
import { ChoiceChips } from "../ui/ChoiceChips";
import { FieldFrame } from "../ui/FieldFrame";
import { Notice } from "../ui/Notice";
import { SelectField } from "../ui/SelectField";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { FormTextField } from "../ui/TextField";

const USER_EDIT = { shouldValidate: true, shouldDirty: true };

interface ClassificationSheetProps {
  request: MaintenanceRequest;
  onClose(): void;
}

export function ClassificationSheet({ request, onClose }: ClassificationSheetProps) {
  const { t } = useTranslation(["diagnosis", "common"]);
  const classifyRequest = useOperation("classifyRequest");
  // A diagnosis that arrives while the sheet is open must not change the form.
  const [initialValues] = useState(() => getClassification(request));
  const initialCause = initialValues?.likelyCause ?? "";
  const { control, formState, handleSubmit, setValue, watch } = useSchemaForm(
    classificationSchema,
    initialValues ?? { urgency: request.urgency ?? "normal", likelyCause: "" },
  );
  const { category, suggestedTrade, urgency, likelyCause } = watch();
  const hasTypedCause = Boolean(likelyCause) && likelyCause !== initialCause;
  const isLoweringHazard =
    Boolean(request.hazards?.length) && request.urgency === "emergency" && urgency !== "emergency";

  function selectCategory(nextCategory: Category) {
    if (nextCategory === category) return;
    setValue("category", nextCategory, USER_EDIT);
    setValue("suggestedTrade", DEFAULT_TRADE_BY_CATEGORY[nextCategory], USER_EDIT);
    // The earlier cause explains the earlier category.
    if (!hasTypedCause)
      setValue("likelyCause", nextCategory === initialValues?.category ? initialCause : "");
  }

  const saveClassification = handleSubmit(async (values) => {
    await classifyRequest({ ...values, requestId: request.id });
    showToast(t("sheet.saved"));
    onClose();
  });

  return (
    <Sheet
      title={t(initialValues ? "sheet.editTitle" : "sheet.classifyTitle")}
      subtitle={t("sheet.subtitle")}
      hasUnsavedEdits={hasTypedCause || formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t("common:save")} onPress={saveClassification} />}
    >
      <FieldFrame label={t("fields.urgency")} hint={t(`sheet.urgencyHints.${urgency}`)}>
        <ChoiceChips
          options={URGENCIES.map((value) => ({ value, label: t(`common:urgencies.${value}`) }))}
          selection={urgency}
          onSelect={(value) => setValue("urgency", value, USER_EDIT)}
        />
      </FieldFrame>
      {isLoweringHazard ? (
        <Notice
          tone="warning"
          title={t("sheet.loweredHazard")}
          message={t("sheet.loweredHazardMessage")}
        />
      ) : null}
      <SelectField
        label={t("fields.category")}
        placeholder={t("sheet.chooseCategory")}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`common:categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={category}
        onChange={selectCategory}
        error={formState.errors.category?.message}
      />
      <SelectField
        label={t("fields.suggestedTrade")}
        placeholder={t("sheet.chooseTrade")}
        options={TRADES.map((value) => ({ value, label: t(`common:trades.${value}`) }))}
        value={suggestedTrade}
        onChange={(value) => setValue("suggestedTrade", value, USER_EDIT)}
        error={formState.errors.suggestedTrade?.message}
      />
      <FormTextField
        control={control}
        name="likelyCause"
        label={t("fields.likelyCause")}
        hint={t("sheet.causeHint")}
        maxLength={MAX_LIKELY_CAUSE_LENGTH}
        multiline
      />
    </Sheet>
  );
}
