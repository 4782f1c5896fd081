import { StackHeader } from "./Headers";
import { QueryFallback, type QueryFallbackProps } from "./QueryView";
import { Screen } from "./Screen";

/** Replaces a pushed screen until the query that it needs has data. */
export function QueryFallbackScreen({ title, ...props }: QueryFallbackProps & { title: string }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback {...props} />
    </Screen>
  );
}
