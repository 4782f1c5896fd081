import type { Trade } from "@commonkeep/domain/common/trades";
import type { Ranking } from "@commonkeep/domain/dispatch/operations";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui/EmptyState";
import type { IconName } from "../ui/Icon";
import { ListGroup, ListRow } from "../ui/ListRow";

const CAUSES = [
  { cause: "radius", icon: "navigate-outline" },
  { cause: "insurance", icon: "shield-outline" },
  { cause: "payout", icon: "card-outline" },
  { cause: "blocked", icon: "ban-outline" },
] as const satisfies { cause: string; icon: IconName }[];

/** Says why no provider is eligible for a request that needs `trade`. */
export function NoMatchExplanation({ ranking, trade }: { ranking: Ranking; trade: Trade }) {
  const { t } = useTranslation(["dispatch", "common"]);
  const navigation = useNavigation();
  const { ineligibleCounts } = ranking;
  const causes = CAUSES.filter(({ cause }) => ineligibleCounts[cause] > 0);
  return (
    <>
      <EmptyState
        icon="people-outline"
        tone="warning"
        title={t("noMatch.title")}
        message={t("noMatch.message")}
        action={{
          label: t("noMatch.invite"),
          onPress: () => navigation.navigate("OwnTechnicians"),
        }}
      />
      <ListGroup>
        {causes.map(({ cause, icon }) => (
          <ListRow
            key={cause}
            icon={icon}
            title={t(`noMatch.${cause}`, { count: ineligibleCounts[cause] })}
            subtitle={t(`noMatch.${cause}Detail`)}
          />
        ))}
        {causes.length === 0 ? (
          <ListRow
            icon="construct-outline"
            title={t("noMatch.trade")}
            subtitle={t("noMatch.tradeDetail", { trade: t(`common:trades.${trade}`) })}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
