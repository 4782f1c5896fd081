import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import { countInsuredDaysLeft } from "@commonkeep/domain/providers/readiness";
import { useTranslation } from "react-i18next";
import type { ProfileSection } from "../../hooks/providers/useProviderForm";
import { useNow } from "../../hooks/useNow";
import { formatDate } from "../../i18n/formatters";
import { formatDistance } from "../dispatch/formatters";
import { ListGroup, ListRow } from "../ui/ListRow";

interface ProfileSummaryProps {
  profile: ProviderProfile;
  onEdit(section: ProfileSection): void;
}

/** One row for each part of the profile. */
export function ProfileSummary({ profile, onEdit }: ProfileSummaryProps) {
  const { t } = useTranslation(["providers", "common"]);
  const isInsured = countInsuredDaysLeft(profile, useNow()) >= 0;
  const insuranceText = t(isInsured ? "profile.insuredThrough" : "profile.insuranceEnded", {
    date: formatDate(profile.insuranceExpiry, "full"),
  });
  return (
    <ListGroup>
      <ListRow
        icon="construct"
        tone="primary"
        title={t("sections.business.title")}
        subtitle={profile.trades.map((trade) => t(`common:trades.${trade}`)).join(", ")}
        onPress={() => onEdit("business")}
      />
      <ListRow
        icon="location"
        tone="info"
        title={t("sections.serviceArea.title")}
        subtitle={t("profile.radius", {
          distance: formatDistance(profile.radiusKm),
          address: profile.address,
        })}
        onPress={() => onEdit("serviceArea")}
      />
      <ListRow
        icon={isInsured ? "shield-checkmark" : "alert-circle"}
        tone={isInsured ? "primary" : "danger"}
        title={t("sections.credentials.title")}
        subtitle={`${profile.licenceNo}\n${insuranceText}`}
        onPress={() => onEdit("credentials")}
      />
    </ListGroup>
  );
}
