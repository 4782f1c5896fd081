import type { PaymentGateway } from "./paymentGateway";

export function createHttpPaymentGateway(_environment: NodeJS.ProcessEnv): PaymentGateway {
  return {};
}
