import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectProperties, selectProperty } from "../../api/session";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { PickerField } from "../ui/PickerField";
import { QueryView } from "../ui/QueryView";
import { Sheet } from "../ui/Sheet";
import { ShowMoreButton } from "../ui/ShowMoreButton";

interface PropertyFieldProps {
  propertyId: string | undefined;
  onChange(propertyId: string | undefined): void;
  /** Adds a first option with this label, which selects no property. */
  allLabel?: string;
  error?: string;
}

function PropertyOptions({ propertyId, onChange, allLabel }: PropertyFieldProps) {
  const properties = useLiveQuery(selectProperties(useCommunity().orgId));
  const allOption = allLabel ? [{ id: undefined, name: allLabel, address: undefined }] : [];
  return (
    <QueryView compact skeleton="row" query={properties}>
      {(loadedProperties) => (
        <Column gap="none">
          {[...allOption, ...loadedProperties].map(({ id, name, address }) => (
            <ListRow
              key={id ?? ""}
              title={name}
              subtitle={address}
              trailing={id === propertyId ? <Icon name="checkmark" color="primary" /> : null}
              hideChevron
              onPress={() => onChange(id)}
            />
          ))}
          {properties.hasMore ? <ShowMoreButton onPress={properties.loadMore} /> : null}
        </Column>
      )}
    </QueryView>
  );
}

/** Chooses one of the organization's properties. They are read, a page at a time, only while the sheet is open. */
export function PropertyField(props: PropertyFieldProps) {
  const { t } = useTranslation("organizations");
  const [isOpen, setIsOpen] = useState(false);
  const property = useLiveDocument(props.propertyId ? selectProperty(props.propertyId) : null);

  function chooseProperty(propertyId: string | undefined) {
    setIsOpen(false);
    props.onChange(propertyId);
  }

  return (
    <>
      <PickerField
        label={t("properties.property")}
        placeholder={t("properties.choose")}
        valueText={props.propertyId ? property.data?.name : props.allLabel}
        error={props.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={t("properties.choose")} onClose={() => setIsOpen(false)}>
          <PropertyOptions {...props} onChange={chooseProperty} />
        </Sheet>
      ) : null}
    </>
  );
}
