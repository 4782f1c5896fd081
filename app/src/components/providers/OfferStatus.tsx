import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import {
  countInsuredDaysLeft,
  INSURANCE_WARNING_DAY_COUNT,
  listOfferBlockers,
} from "@commonkeep/domain/providers/readiness";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { formatDate } from "../../i18n/formatters";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { OfferBlockerNotice } from "./OfferBlockerNotice";

/** Whether offers can reach the provider: what blocks them, what soon will, or that nothing does. */
export function OfferStatus({ profile }: { profile: ProviderProfile }) {
  const { t } = useTranslation("providers");
  const navigation = useNavigation();
  const now = useNow();
  const blockers = listOfferBlockers(profile, now);

  if (blockers.length > 0) {
    return blockers.map((blocker) => (
      <OfferBlockerNotice
        key={blocker}
        blocker={blocker}
        profile={profile}
        hideAction={blocker === "payout_not_ready"}
      />
    ));
  }
  if (countInsuredDaysLeft(profile, now) > INSURANCE_WARNING_DAY_COUNT) {
    return (
      <Notice
        tone="primary"
        title={t("readiness.readyTitle")}
        message={t("readiness.readyMessage")}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="time"
      title={t("readiness.expiringTitle", {
        date: formatDate(profile.insuranceExpiry, "monthDay"),
      })}
      message={t("readiness.expiringMessage")}
    >
      <Button
        compact
        label={t("readiness.blockers.insurance_expired.action")}
        onPress={() => navigation.navigate("ProviderProfileEditor", { section: "credentials" })}
      />
    </Notice>
  );
}
