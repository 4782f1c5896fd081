import { formatMoney } from "@commonkeep/domain/common/money";
import { calculateFormTotals, type NumberSchemas } from "@commonkeep/domain/invoices/invoiceForm";
import { memo, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import type { InvoiceFormControl } from "../../hooks/invoices/useInvoiceForm";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { spacing } from "../../theme/scales";
import { Card } from "../ui/Card";
import { FieldFrame } from "../ui/FieldFrame";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { FormTextField, TextField } from "../ui/TextField";
import { getCurrencySymbol } from "./getCurrencySymbol";
import { isPlainNumber, NUMBER_INPUT_PROPS } from "./numberInput";

interface LineEditorProps {
  control: InvoiceFormControl;
  schemas: NumberSchemas;
  index: number;
  currency: string;
  /** Absent for the only line. */
  onRemove?(index: number): void;
}

/** Binds one typed number. Its error appears once the user leaves the field, or submits. */
function useNumberField({ control, schemas, index }: LineEditorProps, name: "qty" | "unitPrice") {
  const { field, fieldState } = useController({ control, name: `lines.${index}.${name}` });
  const [isFocused, setIsFocused] = useState(false);
  const result = schemas[name].safeParse(field.value);
  const parseError = isFocused || field.value === "" ? undefined : result.error?.issues[0]?.message;
  const error = fieldState.error?.message ?? parseError;
  return {
    text: field.value,
    parsedValue: result.data,
    error,
    inputProps: {
      ...NUMBER_INPUT_PROPS,
      ref: field.ref,
      value: field.value,
      isInvalid: error !== undefined,
      hideLabel: true,
      selectTextOnFocus: true,
      onChangeText: field.onChange,
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
  };
}

/** One line of the invoice: description, quantity, unit price and their product. */
export const LineEditor = memo(function LineEditor(props: LineEditorProps) {
  const { control, schemas, index, currency, onRemove } = props;
  const { t } = useTranslation("invoices");
  const isTextLarge = useIsTextLarge();
  const priceInputRef = useRef<TextInput>(null);
  const quantity = useNumberField(props, "qty");
  const price = useNumberField(props, "unitPrice");
  const number = index + 1;
  const line = { desc: "", qty: quantity.text, unitPrice: price.text };
  const { subtotal } = calculateFormTotals({ lines: [line], taxPercent: "" }, schemas);
  const isPlain = isPlainNumber(quantity.text) && isPlainNumber(price.text);
  const reading =
    !isPlain && quantity.parsedValue && price.parsedValue
      ? t("readAs", {
          value: `${quantity.parsedValue} × ${formatMoney(price.parsedValue, currency)}`,
        })
      : undefined;

  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="xs" align="flex-start">
        <FormTextField
          fill
          hideLabel
          control={control}
          name={`lines.${index}.desc`}
          label={t("editor.descriptionOf", { number })}
          placeholder={t("editor.descriptionPlaceholder")}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => priceInputRef.current?.focus()}
        />
        {onRemove ? (
          <View style={styles.removeButton}>
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t("editor.removeLine", { number })}
              onPress={() => onRemove(index)}
            />
          </View>
        ) : null}
      </Row>
      <FieldFrame hint={reading} error={quantity.error ?? price.error}>
        <Row gap="sm" wrap>
          <Row
            gap="sm"
            wrap={isTextLarge}
            style={[styles.factors, isTextLarge && styles.fullWidth]}
          >
            <View style={styles.quantity}>
              <TextField
                {...quantity.inputProps}
                label={t("editor.quantityOf", { number })}
                prefix={t("editor.quantityPrefix")}
              />
            </View>
            {isTextLarge ? null : (
              <Text aria-hidden color="textSecondary">
                ×
              </Text>
            )}
            <View style={isTextLarge ? styles.fullWidth : styles.price}>
              <TextField
                {...price.inputProps}
                ref={(input) => {
                  priceInputRef.current = input;
                  price.inputProps.ref(input);
                }}
                label={t("editor.priceOf", { number })}
                prefix={getCurrencySymbol(currency)}
                placeholder="0.00"
              />
            </View>
          </Row>
          <Text variant="bodyStrong" align="right" style={styles.lineTotal}>
            {formatMoney(subtotal, currency)}
          </Text>
        </Row>
      </FieldFrame>
    </Card>
  );
});

// The line total moves to a row of its own where the two fields need the whole width.
// With large text, so does the price.
const styles = StyleSheet.create({
  card: { padding: spacing.md },
  removeButton: { marginTop: spacing.xs, marginRight: -spacing.xs },
  factors: { flexBasis: 236, flexGrow: 1, flexShrink: 1 },
  fullWidth: { flexBasis: "100%" },
  quantity: { flex: 7 },
  price: { flex: 8 },
  lineTotal: { minWidth: 76, marginLeft: "auto" },
});
