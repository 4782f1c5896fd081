import { useSession } from "../../hooks/useSession";
import { NotificationBell } from "../notifications/NotificationBell";
import { AccountButton } from "../ui/AccountButton";
import { TabHeader } from "../ui/Headers";

export function ProviderTabHeader({ title }: { title: string }) {
  const { providerProfile } = useSession();
  return (
    <TabHeader
      title={title}
      subtitle={providerProfile?.businessName}
      actions={
        <>
          <NotificationBell />
          <AccountButton />
        </>
      }
    />
  );
}
