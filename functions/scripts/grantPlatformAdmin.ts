import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { parseArgs } from "node:util";

const USAGE = `Usage: npx tsx functions/scripts/grantPlatformAdmin.ts --project <id> [--revoke] <email>
Sets the platformAdmin claim of an existing account, using Application Default Credentials.`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: "string" }, revoke: { type: "boolean", default: false } },
  });
  const [email] = positionals;
  if (!values.project || !email || positionals.length > 1) throw new Error(USAGE);

  const auth = getAuth(initializeApp({ projectId: values.project }));
  const user = await auth.getUserByEmail(email.trim());
  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, platformAdmin: !values.revoke });
  if (values.revoke) await auth.revokeRefreshTokens(user.uid);
  console.log(
    values.revoke
      ? `Revoked platformAdmin from ${user.email}. An open session ends within an hour.`
      : `Granted platformAdmin to ${user.email}. It applies from the next sign-in.`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
