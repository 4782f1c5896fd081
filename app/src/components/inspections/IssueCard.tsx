import type { AnsweredItem } from "@commonkeep/domain/inspections/checklist";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { RequestPrefill } from "../../hooks/requests/requestDraft";
import { PhotoStrip } from "../photos/PhotoStrip";
import { Card } from "../ui/Card";
import { IconBox } from "../ui/IconBox";
import { Column, Row } from "../ui/Layout";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { ROOM_ICONS } from "./roomIcons";

interface IssueCardProps {
  issue: AnsweredItem;
  /** Where and for whom a request would be filed. Without it the card offers no request. */
  requestTarget: RequestPrefill | undefined;
}

export function IssueCard({ issue, requestTarget }: IssueCardProps) {
  const { t } = useTranslation("inspections");
  const navigation = useNavigation();
  const { roomId, itemId, note, photoKeys } = issue;
  const item = t(`items.${itemId}.title`);
  const room = t(`rooms.${roomId}`);

  function openRequestForm() {
    const description = t("report.requestDescription", {
      item,
      note: note ?? t("report.photoOnlyNote"),
    });
    navigation.navigate("NewRequest", {
      prefill: { ...requestTarget, locationInUnit: room, description, photoKeys },
    });
  }

  return (
    <Card>
      <Row>
        <IconBox icon={ROOM_ICONS[roomId]} tone="warning" />
        <Column gap="none" fill>
          <Text variant="subheading">{item}</Text>
          <Text variant="detail" color="textSecondary">
            {room}
          </Text>
        </Column>
      </Row>
      {note ? <Text selectable>{note}</Text> : null}
      <PhotoStrip photoKeys={photoKeys} />
      {requestTarget ? (
        <SubmitButton
          compact
          variant="tinted"
          icon="construct-outline"
          label={t("report.createRequest")}
          accessibleName={t("report.createRequestName", { item })}
          onPress={openRequestForm}
        />
      ) : null}
    </Card>
  );
}
