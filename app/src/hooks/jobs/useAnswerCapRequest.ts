import { formatMoney, type Money } from "@commonkeep/domain/common/money";
import type { CapRequest, Job } from "@commonkeep/domain/jobs/documents";
import { useTranslation } from "react-i18next";
import { showToast } from "../../stores/overlayStore";
import { useOperation } from "../useOperation";

/** Returns the function that answers `capRequest`, one of `job.capRequests`. A null amount declines. */
export function useAnswerCapRequest(job: Job, capRequest: CapRequest) {
  const { t } = useTranslation("jobs");
  const answerCapRequest = useOperation("answerCapRequest");
  return async (approvedAmount: Money | null, note?: string): Promise<void> => {
    const capRequestIndex = (job.capRequests ?? []).indexOf(capRequest);
    await answerCapRequest({ jobId: job.id, capRequestIndex, approvedAmount, note });
    const amount = formatMoney(approvedAmount ?? capRequest.previousAmount, job.currency);
    showToast(t(approvedAmount ? "cap.approved" : "cap.declined", { amount }));
  };
}
