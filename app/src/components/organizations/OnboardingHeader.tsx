import { useSession } from "../../hooks/useSession";
import { getAccountRoute } from "../../navigation/getAccountRoute";
import { AccountButton } from "../ui/AccountButton";
import { StackHeader } from "../ui/Headers";

/** A user without a community has no tabs, so this header is their way to Account and to signing out. */
export function OnboardingHeader(props: { title: string; subtitle?: string; onBack?(): void }) {
  const accountRoute = getAccountRoute(useSession());
  const hasTabs = accountRoute === "manager" || accountRoute === "member";
  return <StackHeader {...props} actions={hasTabs ? null : <AccountButton />} />;
}
