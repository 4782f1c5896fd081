import { getAudiencePropertyId, type Announcement } from "@commonkeep/domain/community/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { showDialog, showToast } from "../../stores/overlayStore";
import { MenuButton } from "../ui/MenuButton";

/** A manager's header button: edit, pin or unpin, and delete. */
export function AnnouncementMenu({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation(["community", "common"]);
  const navigation = useNavigation();
  const saveAnnouncement = useOperation("saveAnnouncement");
  const deleteAnnouncement = useOperation("deleteAnnouncement");
  const { id: announcementId, orgId, title, body, pinned } = announcement;

  async function togglePin() {
    const propertyId = getAudiencePropertyId(announcement);
    await saveAnnouncement({ orgId, announcementId, title, body, propertyId, pinned: !pinned });
    showToast(t(pinned ? "announcement.unpinnedToast" : "announcement.pinnedToast"));
  }

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      title: t("announcement.deleteTitle"),
      message: t("announcement.deleteMessage"),
      icon: "trash",
      tone: "danger",
      confirmLabel: t("announcement.delete"),
    });
    if (!isConfirmed) return;
    await deleteAnnouncement({ orgId, announcementId });
    if (navigation.isFocused()) navigation.goBack();
    showToast(t("announcement.deletedToast"));
  }

  return (
    <MenuButton
      title={title}
      actions={[
        {
          label: t("common:edit"),
          icon: "create-outline",
          requiresNetwork: true,
          onPress: () => navigation.navigate("AnnouncementEditor", { announcementId }),
        },
        {
          label: t(pinned ? "announcement.unpin" : "announcement.pin"),
          icon: "pin-outline",
          requiresNetwork: true,
          onPress: togglePin,
        },
        {
          label: t("announcement.delete"),
          icon: "trash-outline",
          isDestructive: true,
          requiresNetwork: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
