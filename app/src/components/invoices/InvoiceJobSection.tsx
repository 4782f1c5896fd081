import type { Invoice } from "@commonkeep/domain/invoices/documents";
import type { JobSide } from "@commonkeep/domain/jobs/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectJob } from "../../api/jobs";
import { useOpenChat } from "../../hooks/messages/useOpenChat";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { PhotoStrip } from "../photos/PhotoStrip";
import { PhotoThumbnail } from "../photos/PhotoThumbnail";
import { CATEGORY_ICONS } from "../requests/categoryIcons";
import { ListGroup, ListRow } from "../ui/ListRow";
import { SectionHeader } from "../ui/SectionHeader";
import { Text } from "../ui/Text";

/** The links from an invoice to its job and its chat, and the evidence of the work. */
export function InvoiceJobSection({ invoice, side }: { invoice: Invoice; side: JobSide }) {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  const { jobId } = invoice;
  const job = useLiveDocument(selectJob(jobId)).data;
  const { runAction: openChat, isPending: isOpeningChat } = useAsyncAction(useOpenChat());
  const photoKeys = [...(job?.completionPhotoKeys ?? []), ...(job?.photoKeys ?? [])];

  return (
    <>
      <ListGroup>
        <ListRow
          title={invoice.title}
          subtitle={joinDetails(invoice.propertyName, formatUnit(invoice.unit))}
          leading={
            <PhotoThumbnail
              photoKey={photoKeys[0]}
              size={40}
              fallbackIcon={CATEGORY_ICONS[invoice.category]}
            />
          }
          onPress={() => navigation.navigate("JobDetail", { jobId }, { pop: true })}
        />
        <ListRow
          icon="chatbubble-outline"
          title={t("detail.message", {
            name: side === "manager" ? invoice.providerName : invoice.orgName,
          })}
          subtitle={t("detail.messageHint")}
          disabled={isOpeningChat}
          onPress={() => void openChat({ jobId })}
        />
      </ListGroup>
      {photoKeys.length > 0 || job?.completionNotes ? (
        <SectionHeader title={t("detail.work")} />
      ) : null}
      {job?.completionNotes ? <Text>{job.completionNotes}</Text> : null}
      <PhotoStrip photoKeys={photoKeys} />
    </>
  );
}
