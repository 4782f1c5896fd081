import { getAuth } from "firebase-admin/auth";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { createAuthAccount } from "../../support/connectClient";
import { connectTestServer } from "../../support/testServer";

// This suite is the one that runs the Auth emulator, whose address the script inherits.
const server = connectTestServer(process.env.GCLOUD_PROJECT);
afterAll(() => server.disconnect());

function runScript(...args: string[]) {
  const scriptArgs = ["--project", process.env.GCLOUD_PROJECT, ...args];
  return promisify(execFile)(
    "npx",
    ["tsx", "functions/scripts/grantPlatformAdmin.ts", ...scriptArgs],
    {
      env: process.env,
    },
  );
}

async function createAccount(isPlatformAdmin: boolean) {
  const id = randomUUID();
  const account = { id, email: `${id}@example.com`, isPlatformAdmin };
  await createAuthAccount(server, account);
  return account;
}

async function readClaims({ id }: { id: string }) {
  return (await getAuth(server.app).getUser(id)).customClaims;
}

it("grants the claim to an account", async () => {
  const account = await createAccount(false);

  await runScript(account.email);

  expect(await readClaims(account)).toEqual({ platformAdmin: true });
});

it("revokes the claim with --revoke", async () => {
  const account = await createAccount(true);

  await runScript("--revoke", account.email);

  expect(await readClaims(account)).toEqual({ platformAdmin: false });
});
