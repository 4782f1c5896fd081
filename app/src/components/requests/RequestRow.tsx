import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { isRequestOverdue } from "@commonkeep/domain/requests/requestStage";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatAge, joinDetails } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { RowThumbnail } from "../photos/RowThumbnail";
import { PressableCard } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { CATEGORY_ICONS } from "./categoryIcons";
import { RequestChips, type RequestViewProps } from "./RequestChips";
import {
  formatRequestLocation,
  formatUpcomingVisit,
  getManagerStatus,
  getResidentStatus,
} from "./requestLabels";

export const RequestRow = memo(function RequestRow({
  showsProperty = false,
  ...props
}: RequestViewProps & { showsProperty?: boolean }) {
  const { t } = useTranslation(["requests", "common"]);
  const navigation = useNavigation();
  const { request, audience, now } = props;
  const isManager = audience === "manager";
  const title = getRequestTitle(request);
  const duplicateCount = isManager ? (request.duplicates?.length ?? 0) : 0;
  const details = joinDetails(
    showsProperty && request.propertyName,
    formatRequestLocation(request),
    duplicateCount > 0 && t("similarReports", { count: duplicateCount }),
  );
  const visitText = isManager ? undefined : formatUpcomingVisit(request, now);
  const labelParts = [
    title,
    details,
    isManager && request.urgency && t(`common:urgencies.${request.urgency}`),
    (isManager ? getManagerStatus(request) : getResidentStatus(request)).label,
    visitText,
    isManager && isRequestOverdue(request, now) && t("overdue"),
    formatAge(request.createdAt, now, true),
  ];

  return (
    <PressableCard
      label={labelParts.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("RequestDetail", { requestId: request.id })}
      style={styles.card}
    >
      <Row align="flex-start">
        <RowThumbnail
          photoKey={request.photoKeys[0]}
          size={72}
          fallbackIcon={CATEGORY_ICONS[request.diagnosis?.category ?? "other"]}
        />
        <Column gap="sm" fill>
          <Column gap="none">
            <Row gap="sm" align="baseline">
              <Text variant="bodyStrong" numberOfLines={2} fill>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatAge(request.createdAt, now)}
              </Text>
            </Row>
            <Text variant="detail" color="textSecondary" numberOfLines={2}>
              {details}
            </Text>
            {visitText ? <Text variant="label">{visitText}</Text> : null}
          </Column>
          <RequestChips {...props} />
        </Column>
      </Row>
    </PressableCard>
  );
});

const styles = StyleSheet.create({ card: { padding: spacing.md } });
