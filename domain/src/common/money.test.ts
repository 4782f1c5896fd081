import { expect, it } from "vitest";
import { formatMoney } from "./money";

it("formats each amount in its own currency", () => {
  const texts = ["USD", "EUR", "USD"].map((currency) => formatMoney("1234.50", currency));

  expect(texts).toEqual(["$1,234.50", "€1,234.50", "$1,234.50"]);
});
