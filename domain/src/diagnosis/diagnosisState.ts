import type { Category, Trade } from "../common/trades";
import type { MaintenanceRequest, RequestStatus } from "../requests/documents";
import { isRequestOpen } from "../requests/requestState";
import type { Classification, DiagnosisStatus } from "./documents";

/** The one deadline of a diagnosis, retries included. */
export const DIAGNOSIS_TIMEOUT_MS = 20_000;

/** Below this confidence the manager is asked to check the diagnosis. */
export const MIN_TRUSTED_CONFIDENCE = 0.6;

/** Offers and jobs hold a copy of the classification, so it is fixed while a request is dispatched. */
export const CLASSIFIABLE_STATUSES: readonly RequestStatus[] = [
  "submitted",
  "diagnosed",
  "approved",
];

export const DEFAULT_TRADE_BY_CATEGORY: Record<Category, Trade> = {
  plumbing: "plumber",
  electrical: "electrician",
  hvac: "hvac",
  appliance: "appliance",
  structural: "carpenter",
  doors_windows: "handyman",
  roofing: "roofer",
  pests: "pest_control",
  grounds: "landscaper",
  pool: "pool",
  elevator: "elevator",
  cleaning: "cleaner",
  safety: "handyman",
  other: "handyman",
};

const CLASSIFICATION_FIELDS = ["category", "urgency", "suggestedTrade", "likelyCause"] as const;

/** A request that the server has not answered by the deadline counts as `unavailable`. */
export function getDiagnosisProgress(
  request: Pick<MaintenanceRequest, "diagnosisStatus" | "createdAt">,
  now: Date,
): DiagnosisStatus | "analyzing" {
  if (request.diagnosisStatus) return request.diagnosisStatus;
  const ageMs = now.getTime() - request.createdAt.getTime();
  return ageMs < DIAGNOSIS_TIMEOUT_MS ? "analyzing" : "unavailable";
}

/** Returns the classification in effect. A hazard raises its urgency above the model's. */
export function getClassification({
  diagnosis,
  urgency,
}: Pick<MaintenanceRequest, "diagnosis" | "urgency">): Classification | null {
  if (!diagnosis) return null;
  const { category, suggestedTrade, likelyCause } = diagnosis;
  return { category, suggestedTrade, likelyCause, urgency: urgency ?? diagnosis.urgency };
}

export function listChangedFields(
  before: Classification,
  after: Classification,
): (keyof Classification)[] {
  return CLASSIFICATION_FIELDS.filter((field) => before[field] !== after[field]);
}

/** True until a technician starts work or the request ends. */
export function isAwaitingRepair({ status, job }: MaintenanceRequest): boolean {
  if (!isRequestOpen(status)) return false;
  return !job || job.status === "assigned" || job.status === "scheduled" || job.noAccess;
}
