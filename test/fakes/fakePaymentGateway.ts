import type { PaymentGateway } from "@commonkeep/functions/services/paymentGateway";
import type { Firestore } from "firebase-admin/firestore";

export function createFakePaymentGateway(_firestore: Firestore): PaymentGateway {
  return {};
}
