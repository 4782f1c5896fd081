import type { WorkLabels, WorkScope } from "@commonkeep/domain/dispatch/documents";
import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Divider, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** What an offer or a job is about: the report, its likely cause and the manager's note. */
export function ScopeCard({ work }: { work: WorkLabels & Partial<WorkScope> }) {
  const { t } = useTranslation("dispatch");
  const isFromModel = work.likelyCauseSource === "ai";
  const causeColor = isFromModel ? "diagnosis" : "textSecondary";
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="subheading">
          {t("offer.scope")}
        </Text>
        <Text selectable>{work.description}</Text>
      </Column>
      {work.likelyCause ? (
        <Row gap="sm" align="flex-start">
          <Icon name={isFromModel ? "sparkles" : "bulb-outline"} size={16} color={causeColor} />
          <Text variant="detail" color={causeColor} fill>
            {t("offer.likelyCause", { cause: work.likelyCause })}
          </Text>
        </Row>
      ) : null}
      {work.managerNote ? (
        <>
          <Divider />
          <Column gap="xs">
            <Text variant="label" color="textSecondary">
              {t("offer.noteFrom", { name: work.dispatcherName })}
            </Text>
            <Text selectable>{work.managerNote}</Text>
          </Column>
        </>
      ) : null}
    </Card>
  );
}
