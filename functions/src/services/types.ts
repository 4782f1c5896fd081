import type { Auth } from "firebase-admin/auth";
import type { DiagnosisModel } from "./diagnosisModel";
import type { Geocoder } from "./geocoder";
import type { PaymentGateway } from "./paymentGateway";
import type { PushSender } from "./pushSender";

export interface Clock {
  now(): Date;
}

/** Everything outside Firestore that the server depends on. The entry point hands these in. */
export interface Services {
  auth: Pick<Auth, "verifyIdToken" | "deleteUser">;
  clock: Clock;
  diagnosisModel: DiagnosisModel;
  geocoder: Geocoder;
  paymentGateway: PaymentGateway;
  pushSender: PushSender;
}

export const systemClock: Clock = { now: () => new Date() };
