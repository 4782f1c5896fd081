import type { FreeFormAnswers } from "@commonkeep/domain/inspections/freeFormAnswers";
import { joinDetails } from "../../i18n/formatters";
import { ListGroup, ListRow } from "../ui/ListRow";

function formatAnswer(answer: unknown): string {
  if (typeof answer !== "object" || answer === null) return String(answer ?? "");
  return joinDetails(
    ...Object.entries(answer).map(([key, value]) => `${key}: ${formatAnswer(value)}`),
  );
}

/** Answers that another client sent to questions outside the built-in checklist. */
export function FreeFormAnswerList({ answers }: { answers: FreeFormAnswers }) {
  return (
    <ListGroup>
      {Object.entries(answers).map(([question, answer]) => (
        <ListRow key={question} title={question} subtitle={formatAnswer(answer)} />
      ))}
    </ListGroup>
  );
}
