import { readdirSync, readFileSync } from "node:fs";
import { resolveFromRoot } from "../../scripts/paths";

/** Returns the deep link pattern of every route and tab. It reads the source, because Node cannot import screens. */
export function listRoutePatterns(): string[] {
  const stackPatterns = readdirSync(resolveFromRoot("app/src/screens")).flatMap(
    (area) =>
      readFileSync(resolveFromRoot("app/src/screens", area, "routes.ts"), "utf8").match(
        /(?<=path: ")[^"]+/g,
      ) ?? [],
  );
  const tabSource = readFileSync(resolveFromRoot("app/src/navigation/routes.ts"), "utf8").split(
    "TAB_PATHS",
  )[1];
  return [...new Set([...stackPatterns, ...(tabSource?.match(/(?<=: ")[a-z]+(?=")/g) ?? [])])];
}

/** Returns the one of `patterns` that matches the path of `url`. */
export function findRoutePattern(patterns: string[], url: string): string | undefined {
  const { pathname } = new URL(url);
  return patterns.find((pattern) =>
    new RegExp(`^/${pattern.replace(/\/:\w+(\??)/g, "(/[^/]+)$1")}/?$`).test(pathname),
  );
}
