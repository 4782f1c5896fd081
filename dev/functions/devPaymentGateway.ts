import type { PaymentGateway } from "@commonkeep/functions/services/paymentGateway";
import type { Firestore } from "firebase-admin/firestore";

export function createDevPaymentGateway(_firestore: Firestore): PaymentGateway {
  return {};
}
