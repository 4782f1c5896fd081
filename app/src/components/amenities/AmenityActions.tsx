import type { Amenity } from "@commonkeep/domain/amenities/documents";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAmenityChange } from "../../hooks/amenities/useAmenityChange";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useOperation } from "../../hooks/useOperation";
import { showDialog, showToast } from "../../stores/overlayStore";
import { ActionSheet } from "../ui/ActionSheet";
import { IconButton } from "../ui/IconButton";
import { AffectedBookingsSheet } from "./AffectedBookingsSheet";

/** The header menu of an amenity's schedule. `date` is where a new closure starts. */
export function AmenityActions({ amenity, date }: { amenity: Amenity; date: string }) {
  const { t } = useTranslation(["amenities", "common"]);
  const navigation = useNavigation();
  const setAmenityArchived = useOperation("setAmenityArchived");
  const { requestChange, pendingChange, dismissChange } = useAmenityChange();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: amenityId, name, isArchived } = amenity;

  const archiving = useAsyncAction(async () => {
    const isConfirmed = await showDialog({
      title: t("schedule.archiveTitle", { name }),
      message: t("schedule.archiveMessage"),
      icon: "archive",
      tone: "danger",
      confirmLabel: t("schedule.archive"),
    });
    if (!isConfirmed) return;
    const change = { amenityId, isArchived: true };
    await requestChange(change, async () => {
      await setAmenityArchived(change);
      showToast(t("schedule.archivedToast", { name }));
    });
  });

  return (
    <>
      <IconButton
        label={t("common:moreActions")}
        icon="ellipsis-horizontal"
        disabled={archiving.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen ? (
        <ActionSheet
          title={name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: t("schedule.edit"),
              icon: "create-outline",
              onPress: () => navigation.navigate("AmenityEditor", { amenityId }),
            },
            !isArchived && {
              label: t("closure.title"),
              icon: "lock-closed-outline",
              onPress: () => navigation.navigate("AmenityClosure", { amenityId, date }),
            },
            !isArchived && {
              label: t("schedule.archive"),
              icon: "archive-outline",
              isDestructive: true,
              requiresNetwork: true,
              onPress: archiving.runAction,
            },
          ]}
        />
      ) : null}
      {pendingChange ? (
        <AffectedBookingsSheet change={pendingChange} onClose={dismissChange} />
      ) : null}
    </>
  );
}
