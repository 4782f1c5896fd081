import { expect } from "vitest";
import { readDocumentVersions } from "../../support/readDocumentVersions";
import type { TestServer } from "../../support/testServer";
import { expectRefusal } from "../support";

export async function expectNoWrites(server: TestServer, execute: () => Promise<unknown>) {
  const versionsBefore = await readDocumentVersions(server.firestore);
  await execute();
  expect(await readDocumentVersions(server.firestore)).toEqual(versionsBefore);
}

export function expectRefusalWithoutWrites(
  server: TestServer,
  reason: string,
  callOperation: () => Promise<unknown>,
) {
  return expectNoWrites(server, () => expectRefusal(callOperation(), reason));
}
