export const DEV_PROJECT_ID = "demo-commonkeep";
export const DEV_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
export const DEV_LINKS = {
  privacyPolicyUrl: "https://example.com/privacy",
  supportUrl: "https://example.com/support",
};

/** The document that the server's stand-ins read on each call. An absent field means `ok`. */
export const FAKE_SERVICES_PATH = "devSettings/fakeServices";

export interface FakeServiceModes {
  diagnosisModel?: "ok" | "timeout" | "error";
  paymentGateway?: "ok" | "reject" | "timeout";
}
