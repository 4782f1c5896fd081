import type { Amenity } from "@commonkeep/domain/amenities/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAmenityChange } from "../../hooks/amenities/useAmenityChange";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useOperation } from "../../hooks/useOperation";
import { showDialog, showToast } from "../../stores/overlayStore";
import { MenuButton } from "../ui/MenuButton";
import { AffectedBookingsSheet } from "./AffectedBookingsSheet";

/** The header menu of an amenity's schedule. `date` is where a new closure starts. */
export function AmenityActions({ amenity, date }: { amenity: Amenity; date: string }) {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  const setAmenityArchived = useOperation("setAmenityArchived");
  const { requestChange, pendingChange, dismissChange } = useAmenityChange();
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
      <MenuButton
        title={name}
        disabled={archiving.isPending}
        actions={[
          {
            label: t("schedule.edit"),
            icon: "create-outline",
            requiresNetwork: true,
            onPress: () => navigation.navigate("AmenityEditor", { amenityId }),
          },
          !isArchived && {
            label: t("closure.title"),
            icon: "lock-closed-outline",
            requiresNetwork: true,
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
      {pendingChange ? (
        <AffectedBookingsSheet change={pendingChange} onClose={dismissChange} />
      ) : null}
    </>
  );
}
