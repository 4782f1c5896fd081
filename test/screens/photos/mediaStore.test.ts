import { getErrorReason } from "@commonkeep/app/src/api/errors";
import { createServerMediaStore } from "@commonkeep/app/src/services/createServerMediaStore";
import type { MediaStore, PhotoSource } from "@commonkeep/app/src/services/mediaStore";
// eslint-disable-next-line no-restricted-imports -- The dev store is a subject of this contract test.
import { createLocalMediaStore } from "@commonkeep/dev/app/createLocalMediaStore";
import { MAX_UPLOAD_BYTES } from "@commonkeep/domain/photos/photoFormat";
import { File } from "expo-file-system";
import { signInWithEmailAndPassword } from "firebase/auth";
import { createUser } from "../../factories/people";
import { SAMPLE_JPEG_BASE64 } from "../../factories/photos";
import { connectClient, createAuthAccount, TEST_PASSWORD } from "../../support/connectClient";
import { connectTestServer } from "../../support/testServer";

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const SAMPLE_FILE = { uri: "file:///photos/sample.jpg", base64: SAMPLE_JPEG_BASE64 };

const server = connectTestServer(process.env.GCLOUD_PROJECT);
const client = connectClient();

beforeAll(async () => {
  const user = await createUser(server, "member");
  await createAuthAccount(server, user);
  await signInWithEmailAndPassword(client.auth, user.email, TEST_PASSWORD);
});
afterAll(() => Promise.all([client.disconnect(), server.disconnect()]));

async function readBytes({ uri, headers }: PhotoSource): Promise<Uint8Array> {
  if (uri.startsWith("file:")) return new File(uri).bytes();
  return new Uint8Array(await (await fetch(uri, { headers })).arrayBuffer());
}

describe.each<[string, () => MediaStore]>([
  ["the server's store", () => createServerMediaStore(client, client.functionsUrl)],
  ["the local store", createLocalMediaStore],
])("%s", (_name, createStore) => {
  it.each(["full", "thumbnail"] as const)(
    "serves a JPEG at size %s after a restart",
    async (size) => {
      const key = await createStore().put(SAMPLE_FILE);

      const bytes = await readBytes(await createStore().urlFor(key, size));

      expect([...bytes.slice(0, JPEG_SIGNATURE.length)]).toEqual(JPEG_SIGNATURE);
    },
  );

  it("gives each upload a key of its own", async () => {
    const store = createStore();

    expect(await store.put(SAMPLE_FILE)).not.toBe(await store.put(SAMPLE_FILE));
  });

  it("refuses a file over 10 MB", async () => {
    const base64 = Buffer.alloc(MAX_UPLOAD_BYTES + 1).toString("base64");

    const reason = await createStore()
      .put({ ...SAMPLE_FILE, base64 })
      .catch(getErrorReason);

    expect(reason).toBe("invalid_input");
  });
});
