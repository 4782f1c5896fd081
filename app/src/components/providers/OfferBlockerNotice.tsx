import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import type { OfferBlocker } from "@commonkeep/domain/providers/readiness";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../i18n/formatters";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

interface OfferBlockerNoticeProps {
  blocker: OfferBlocker;
  profile: ProviderProfile;
  /** For a screen that already shows the control that lifts `blocker`. */
  hideAction?: boolean;
}

export function OfferBlockerNotice({ blocker, profile, hideAction }: OfferBlockerNoticeProps) {
  const { t } = useTranslation("providers");
  const navigation = useNavigation();

  function openRemedy() {
    if (blocker === "insurance_expired")
      navigation.navigate("ProviderProfileEditor", { section: "credentials" });
    else navigation.navigate("ProviderProfile");
  }

  return (
    <Notice
      tone="warning"
      title={t(`readiness.blockers.${blocker}.title`)}
      message={t(`readiness.blockers.${blocker}.message`, {
        date: formatDate(profile.insuranceExpiry, "full"),
      })}
    >
      {hideAction ? null : (
        <Button compact label={t(`readiness.blockers.${blocker}.action`)} onPress={openRemedy} />
      )}
    </Notice>
  );
}
