import { getLatestRemoval } from "@commonkeep/domain/accounts/removals";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { JoinForm } from "../../components/organizations/JoinForm";
import { RemovalExplanation } from "../../components/organizations/RemovalExplanation";
import { useSession } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";
import { usePendingInviteStore } from "../../stores/pendingInviteStore";

export function JoinCommunityScreen() {
  const navigation = useNavigation();
  const { user } = useSession();
  const pendingCode = usePendingInviteStore(({ code }) => code);
  const linkedCode = useRouteParams<"JoinCommunity">()?.code;
  const [initialPendingCode] = useState(pendingCode);
  const initialCode = linkedCode ?? initialPendingCode ?? "";
  // Only someone who lands here, and did not choose to come, needs to be told why.
  const [isLandingScreen, setIsLandingScreen] = useState(() => !navigation.canGoBack());
  const removal = user && getLatestRemoval(user);

  if (removal && isLandingScreen && !initialCode) {
    return <RemovalExplanation removal={removal} onJoin={() => setIsLandingScreen(false)} />;
  }
  return <JoinForm key={initialCode} initialCode={initialCode} />;
}
