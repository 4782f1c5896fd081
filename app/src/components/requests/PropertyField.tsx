import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { selectProperties, selectProperty } from "../../api/session";
import type { RequestFormApi } from "../../hooks/requests/useRequestForm";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { PickerField } from "../ui/PickerField";
import { Sheet } from "../ui/Sheet";
import { PropertyChoices } from "./PropertyChoices";

/** The manager's choice of property. An organization's only property is chosen for them. */
export function PropertyField({ form }: { form: RequestFormApi }) {
  const { t } = useTranslation("requests");
  const { orgId } = useCommunity();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: "propertyId" });
  const { value, onChange } = field;
  const property = useLiveDocument(value ? selectProperty(value) : null).data;
  const candidates = useLiveQuery(value ? null : { ...selectProperties(orgId), pageSize: 2 }).data;
  const onlyPropertyId = candidates.length === 1 ? candidates[0]?.id : undefined;

  useEffect(() => {
    if (onlyPropertyId) onChange(onlyPropertyId);
  }, [onlyPropertyId, onChange]);

  return (
    <>
      <PickerField
        label={t("form.property")}
        placeholder={t("form.chooseProperty")}
        valueText={property?.name}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={t("form.chooseProperty")} onClose={() => setIsOpen(false)}>
          <PropertyChoices
            selectedId={value}
            onSelect={({ id }) => {
              onChange(id);
              setIsOpen(false);
            }}
          />
        </Sheet>
      ) : null}
    </>
  );
}
