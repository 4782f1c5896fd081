import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectOrganization } from "../../api/session";
import { ApplicationForm } from "../../components/organizations/ApplicationForm";
import { ApplicationStatus } from "../../components/organizations/ApplicationStatus";
import { OnboardingHeader } from "../../components/organizations/OnboardingHeader";
import { QueryFallback } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";

function SubmittedApplication({ orgId }: { orgId: string }) {
  const { t } = useTranslation("organizations");
  const application = useLiveDocument(selectOrganization(orgId));
  const [isEditing, setIsEditing] = useState(false);

  if (!application.data) {
    return (
      <Screen header={<OnboardingHeader title={t("application.statusTitle")} />}>
        <QueryFallback query={application} skeleton="detail" />
      </Screen>
    );
  }
  return isEditing ? (
    <ApplicationForm declined={application.data} onBack={() => setIsEditing(false)} />
  ) : (
    <ApplicationStatus application={application.data} onEdit={() => setIsEditing(true)} />
  );
}

export function ApplicationScreen() {
  const orgId = useSession().user?.applicationOrgId;
  return orgId ? <SubmittedApplication key={orgId} orgId={orgId} /> : <ApplicationForm />;
}
