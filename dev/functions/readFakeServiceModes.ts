import type { Firestore } from "firebase-admin/firestore";
import { FAKE_SERVICES_PATH, type FakeServiceModes } from "../settings";

export async function readFakeServiceModes(firestore: Firestore): Promise<FakeServiceModes> {
  return (await firestore.doc(FAKE_SERVICES_PATH).get()).data() ?? {};
}
