import type { ResolvedAddress } from "@commonkeep/domain/organizations/documents";
import { MAX_ADDRESS_LENGTH } from "@commonkeep/domain/organizations/operations";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getErrorReason } from "../../api/errors";
import { useLookup } from "../../hooks/organizations/useLookup";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useOperation } from "../../hooks/useOperation";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { spacing } from "../../theme/scales";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { MapPreview } from "../ui/MapPreview";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { LookupIndicator } from "./LookupIndicator";

const LOOKUP_DELAY_MS = 900;
const MIN_LOOKUP_LENGTH = 3;

interface AddressFieldProps {
  label: string;
  /** Text to start with. It is looked up like typed text. */
  initialAddress?: string;
  /** A stored point to start with. It needs no lookup while the text is unchanged. */
  savedAddress?: ResolvedAddress;
  /** Draws a service area around the point. */
  radiusKm?: number;
  /** Called with the point once the text resolves to exactly one, and with null when it no longer does. */
  onResolved(result: ResolvedAddress | null): void;
  onChangeText?(text: string): void;
}

function AddressCard({ location, radiusKm }: { location: ResolvedAddress; radiusKm?: number }) {
  const { t } = useTranslation("organizations");
  const { address, lat, lng } = location;
  useAnnouncement(t("address.foundAnnouncement", { address }));
  return (
    <Card gap="sm" style={styles.card}>
      <MapPreview address={address} lat={lat} lng={lng} radiusKm={radiusKm} />
      <Column gap="none" style={styles.caption}>
        <Text variant="bodyStrong">{address}</Text>
        <Text variant="detail" color="textSecondary">
          {t("address.found")}
        </Text>
      </Column>
    </Card>
  );
}

/** An address input that geocodes as the user types and shows the point on a map. */
export function AddressField({
  label,
  initialAddress,
  savedAddress,
  radiusKm,
  onResolved,
  onChangeText,
}: AddressFieldProps) {
  const { t } = useTranslation(["organizations", "common"]);
  const geocodeAddress = useOperation("geocodeAddress");
  const [text, setText] = useState(initialAddress ?? savedAddress?.address ?? "");
  const query = text.trim();
  const unchangedAddress = savedAddress?.address === query ? savedAddress : null;
  const lookup = useLookup(
    unchangedAddress || query.length < MIN_LOOKUP_LENGTH ? null : query,
    (address) => geocodeAddress({ address }),
    LOOKUP_DELAY_MS,
  );
  const location = lookup.status === "found" ? lookup.result : unchangedAddress;

  const reportLocation = useEffectEvent(() => onResolved(location));
  useEffect(() => {
    reportLocation();
  }, [location]);

  const reason = lookup.status === "failed" ? getErrorReason(lookup.error) : undefined;
  const isNotFound = reason === "address_not_found" || reason === "address_ambiguous";

  return (
    <Column>
      <Column gap="xs">
        <TextField
          label={label}
          placeholder={t("address.placeholder")}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            onChangeText?.(nextText);
          }}
          error={isNotFound ? t("address.notFound") : undefined}
          maxLength={MAX_ADDRESS_LENGTH}
          autoComplete="street-address"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          trailing={<LookupIndicator status={location ? "found" : lookup.status} />}
        />
        {isNotFound ? (
          <Text variant="detail" color="textSecondary">
            {t(reason === "address_ambiguous" ? "address.ambiguousHint" : "address.notFoundHint")}
          </Text>
        ) : null}
      </Column>
      {lookup.status === "failed" && !isNotFound ? (
        <Notice tone="warning" title={t("address.outage")} message={getErrorMessage(lookup.error)}>
          <Column align="flex-start">
            <Button variant="link" label={t("common:retry")} onPress={lookup.retry} />
          </Column>
        </Notice>
      ) : null}
      {location ? <AddressCard location={location} radiusKm={radiusKm} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  caption: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
