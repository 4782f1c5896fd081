import { TRADES, type Trade } from "@commonkeep/domain/common/trades";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ProviderForm } from "../../hooks/providers/useProviderForm";
import { ChoiceChips } from "../ui/ChoiceChips";
import { FieldFrame } from "../ui/FieldFrame";
import type { IconName } from "../ui/Icon";
import { FormTextField } from "../ui/TextField";

/** A selected chip swaps its icon for a check mark, so it keeps its width and the rows do not reflow. */
const TRADE_ICONS: Record<Trade, IconName> = {
  plumber: "water-outline",
  electrician: "flash-outline",
  hvac: "thermometer-outline",
  appliance: "cube-outline",
  handyman: "construct-outline",
  carpenter: "hammer-outline",
  painter: "color-fill-outline",
  roofer: "home-outline",
  locksmith: "key-outline",
  pest_control: "bug-outline",
  landscaper: "leaf-outline",
  pool: "help-buoy-outline",
  elevator: "swap-vertical-outline",
  cleaner: "sparkles-outline",
};

export function BusinessFields({ form: { control, clearErrors } }: { form: ProviderForm }) {
  const { t } = useTranslation(["providers", "common"]);
  const { field: trades, fieldState } = useController({ control, name: "trades" });

  function toggleTrade(trade: Trade) {
    const otherTrades = trades.value.filter((other) => other !== trade);
    trades.onChange(trades.value.includes(trade) ? otherTrades : [...otherTrades, trade]);
    clearErrors("trades");
  }

  return (
    <>
      <FormTextField
        control={control}
        name="businessName"
        label={t("fields.businessName")}
        hint={t("fields.businessNameHint")}
        onChange={() => clearErrors("businessName")}
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="done"
      />
      {/* The error stands above the chips, which run past the end of a small screen. */}
      <FieldFrame
        label={t("fields.trades")}
        hint={t("fields.tradesHint")}
        error={fieldState.error?.message}
      />
      <ChoiceChips
        options={TRADES.map((value) => ({
          value,
          label: t(`common:trades.${value}`),
          icon: TRADE_ICONS[value],
        }))}
        selection={trades.value}
        onSelect={toggleTrade}
      />
    </>
  );
}
