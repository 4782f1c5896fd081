import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRequestForm, type RequestFormOptions } from "../../hooks/requests/useRequestForm";
import { useCommunity } from "../../hooks/useSession";
import { PhotoAttachments } from "../photos/PhotoAttachments";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { AccessFields } from "./AccessFields";
import { ProblemFields } from "./ProblemFields";
import { SubjectFields } from "./SubjectFields";

interface RequestFormViewProps extends RequestFormOptions {
  header: ReactNode;
  /** Shown above the fields. */
  notice: ReactNode;
}

export function RequestFormView({ header, notice, ...options }: RequestFormViewProps) {
  const { t } = useTranslation("requests");
  const { isManager } = useCommunity();
  const { form, attachments, resident, sendRequest } = useRequestForm(options);
  return (
    <Screen header={header} footer={<SubmitButton label={t("form.send")} onPress={sendRequest} />}>
      {notice}
      {isManager ? <SubjectFields form={form} resident={resident} /> : null}
      <ProblemFields form={form} />
      <PhotoAttachments attachments={attachments} label={t("form.photos")} />
      <Row gap="sm" align="flex-start">
        <Icon name="sparkles" size={16} color="diagnosis" />
        <Text variant="detail" color="textSecondary" fill>
          {t("form.aiDisclosure")}
        </Text>
      </Row>
      <AccessFields form={form} />
    </Screen>
  );
}
