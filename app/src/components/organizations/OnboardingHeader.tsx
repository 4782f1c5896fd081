import { useSession } from "../../hooks/useSession";
import { AccountButton } from "../ui/AccountButton";
import { StackHeader } from "../ui/Headers";

/** A user without a community has no tabs, so this header is their way to Account and to signing out. */
export function OnboardingHeader(props: { title: string; subtitle?: string; onBack?(): void }) {
  const { membership } = useSession();
  return <StackHeader {...props} actions={membership ? null : <AccountButton />} />;
}
