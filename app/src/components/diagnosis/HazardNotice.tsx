import { detectHazards } from "@commonkeep/domain/diagnosis/detectHazards";
import { useMemo } from "react";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { SafetyNotice } from "./SafetyNotice";

/** Keeps the notice from flashing between the words of "fire door". */
const DETECTION_DELAY_MS = 250;

/** Shows safety steps while `text` describes a hazard, and otherwise nothing. */
export function HazardNotice({ text }: { text: string }) {
  const settledText = useDebouncedValue(text, DETECTION_DELAY_MS);
  const hazards = useMemo(() => (settledText ? detectHazards(settledText) : []), [settledText]);
  return hazards.length > 0 ? <SafetyNotice hazards={hazards} /> : null;
}
