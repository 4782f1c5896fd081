import type { Firestore } from "firebase-admin/firestore";

/** Returns the update time of every document by path, except rate-limit counters, which a refusal may change. */
export async function readDocumentVersions({ projectId }: Firestore & { projectId?: string }) {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${projectId}/databases/(default)/documents:runQuery`,
    {
      method: "POST",
      headers: { authorization: "Bearer owner", "content-type": "application/json" },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  const rows: { document?: { name: string; updateTime: string } }[] = await response.json();
  const documents = rows.flatMap(({ document }) =>
    document && !document.name.includes("/rateLimits/") ? [document] : [],
  );
  return Object.fromEntries(
    documents.map(({ name, updateTime }) => [name.split("/documents/")[1], updateTime]),
  );
}
