import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import { useTranslation } from "react-i18next";
import { formatRating } from "../dispatch/formatters";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Statistic } from "./Statistic";

/** The business with the record that managers see. */
export function BusinessCard({ profile }: { profile: ProviderProfile }) {
  const { t } = useTranslation("providers");
  const isRated = profile.ratingCount > 0;
  return (
    <Card variant="brand" gap="lg">
      <Column gap="none">
        <Text variant="heading" color="onBrandSurface">
          {profile.businessName}
        </Text>
        <Text variant="detail" color="onBrandSurfaceSecondary">
          {profile.displayName}
        </Text>
      </Column>
      <Row wrap gap="xxxl" align="flex-start">
        <Statistic
          value={isRated ? formatRating(profile.ratingAvg) : t("profile.unrated")}
          label={
            isRated
              ? t("profile.ratingCount", { count: profile.ratingCount })
              : t("profile.noRatings")
          }
        />
        <Statistic
          value={String(profile.jobsDone)}
          label={t("profile.jobsDone", { count: profile.jobsDone })}
        />
      </Row>
    </Card>
  );
}
