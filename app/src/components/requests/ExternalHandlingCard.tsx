import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { isHandledExternally } from "@commonkeep/domain/requests/requestFields";
import { useTranslation } from "react-i18next";
import { formatDayAndTime } from "../../i18n/formatters";
import { Card } from "../ui/Card";
import { IconBox } from "../ui/IconBox";
import { Column, Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";

/** Who is repairing a request outside the app, and when. Renders nothing for any other request. */
export function ExternalHandlingCard({ request }: { request: MaintenanceRequest }) {
  const { t } = useTranslation("requests");
  if (!request.externalHandling || !isHandledExternally(request)) return null;
  const { handlerName, visitAt } = request.externalHandling;
  return (
    <Card>
      <Row>
        <IconBox icon="hammer" tone="info" size={44} round />
        <Column gap="none" fill>
          <Text variant="subheading">{handlerName}</Text>
          <Text variant="detail" color="textSecondary">
            {t("external.cardDetail")}
          </Text>
        </Column>
      </Row>
      <Notice
        tone={visitAt ? "primary" : "neutral"}
        icon="time"
        title={visitAt ? formatDayAndTime(visitAt, request.timeZone) : t("external.noVisit")}
      />
    </Card>
  );
}
