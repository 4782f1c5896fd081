import { getAudiencePropertyId, type Announcement } from "@commonkeep/domain/community/documents";
import { renderAnnouncementHtml } from "@commonkeep/domain/community/renderAnnouncementHtml";
import type { Property } from "@commonkeep/domain/organizations/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectProperties } from "../../api/session";
import { useResidentInviteCode } from "../../hooks/organizations/useResidentInviteCode";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { formatInstant, joinDetails } from "../../i18n/formatters";
import { useServices } from "../../services/useServices";
import { PropertyChoices } from "../organizations/PropertyChoices";
import { FieldFrame } from "../ui/FieldFrame";
import { QueryView } from "../ui/QueryView";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";

interface ShareAnnouncementSheetProps {
  announcement: Announcement;
  onClose(): void;
}

/** Prints or shares an announcement with a join code. A code belongs to one property, so the manager may have to pick one. */
export function ShareAnnouncementSheet({ announcement, onClose }: ShareAnnouncementSheetProps) {
  const { t } = useTranslation("community");
  const { documentSharing } = useServices();
  const { orgId, organization } = useCommunity();
  const getInviteCode = useResidentInviteCode();
  const properties = useLiveQuery(selectProperties(orgId));
  const [chosenProperty, setChosenProperty] = useState<Property>();
  const property = chosenProperty ?? properties.data[0];
  const audiencePropertyId = getAudiencePropertyId(announcement);
  const propertyId = audiencePropertyId ?? property?.id;

  async function renderNotice(joinPropertyId: string): Promise<string> {
    const { title, body, authorName, createdAt } = announcement;
    const propertyName = announcement.propertyName ?? property?.name ?? organization.name;
    return renderAnnouncementHtml({
      organizationName: organization.name,
      title,
      body,
      byline: joinDetails(authorName, formatInstant(createdAt, "full", property?.timeZone)),
      joinHeading: t("notice.joinHeading", { propertyName }),
      joinInstructions: t("notice.joinInstructions"),
      inviteCode: await getInviteCode(joinPropertyId),
    });
  }

  const footer = propertyId ? (
    <>
      <SubmitButton
        label={t("notice.print")}
        icon="print-outline"
        onPress={async () => documentSharing.printHtml(await renderNotice(propertyId))}
      />
      <SubmitButton
        label={t("notice.share")}
        icon="share-outline"
        variant="secondary"
        onPress={async () =>
          documentSharing.sharePdf(t("notice.fileName"), await renderNotice(propertyId))
        }
      />
    </>
  ) : null;

  return (
    <Sheet
      title={t("notice.button")}
      subtitle={t("notice.subtitle")}
      footer={footer}
      onClose={onClose}
    >
      <QueryView query={properties} skeleton="row" compact>
        {({ length: propertyCount }) =>
          propertyCount > 1 && !audiencePropertyId ? (
            <FieldFrame label={t("notice.property")}>
              <PropertyChoices selectedId={propertyId ?? null} onSelect={setChosenProperty} />
            </FieldFrame>
          ) : null
        }
      </QueryView>
    </Sheet>
  );
}
