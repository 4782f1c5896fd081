import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { ACCESS_ROWS } from "./accessRows";
import { ACTORS, createRulesEnvironment, isAllowed, RULES_TEXT, type Actor } from "./support";

const { clients } = await createRulesEnvironment(
  Object.fromEntries(ACCESS_ROWS.map((row) => [row.path, row.data])),
);

async function expectAllowedActors(
  expectedActors: Actor[],
  attempt: (firestore) => Promise<unknown>,
) {
  const results = await Promise.all(ACTORS.map((actor) => isAllowed(attempt(clients[actor]))));
  expect(ACTORS.filter((_actor, index) => results[index]).sort()).toEqual(
    [...expectedActors].sort(),
  );
}

function listServerCollectionIds() {
  const sourceText = readdirSync("functions/src", { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".ts"))
    .map((fileName) => readFileSync(path.join("functions/src", fileName), "utf8"))
    .join("\n");
  const pattern =
    /(?:(?:getReference|getCollection)\(\s*\w+(?:\([^()]*\))?,\s*|\.collection(?:Group)?\()"(\w+)"/g;
  return [...sourceText.matchAll(pattern)].map((match) => match[1]);
}

it("has a row for every collection in the rules and in the server's code", () => {
  const rowCollectionIds = ACCESS_ROWS.map((row) => row.path.split("/").at(-2));
  const ruleCollectionIds = [...RULES_TEXT.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map(
    (match) => match[1],
  );
  const collectionIds = new Set([...ruleCollectionIds, ...listServerCollectionIds()]);

  expect([...collectionIds].filter((id) => !rowCollectionIds.includes(id))).toEqual([]);
});

describe.each(ACCESS_ROWS)(
  "$path",
  ({ path: documentPath, data, readers, list, create, update }) => {
    const collectionPath = path.posix.dirname(documentPath);

    it(`can be read by ${readers.join(", ") || "no client"}`, () =>
      expectAllowedActors(readers, (firestore) => getDoc(doc(firestore, documentPath))));

    it("can be listed only with its readers' filters", () =>
      expectAllowedActors(list ? (list.actors ?? readers) : [], (firestore) =>
        getDocs(query(collection(firestore, collectionPath), ...(list?.filters ?? []))),
      ));

    it(`can be created by ${create?.actors.join(", ") ?? "no client"}`, () =>
      expectAllowedActors(create?.actors ?? [], (firestore) =>
        setDoc(doc(firestore, collectionPath, create?.id ?? randomUUID()), create?.data ?? data),
      ));

    it(`can be updated by ${update?.actors.join(", ") ?? "no client"}`, () =>
      expectAllowedActors(update?.actors ?? [], (firestore) =>
        updateDoc(doc(firestore, documentPath), update?.data ?? data),
      ));

    it("can be deleted by no client", () =>
      expectAllowedActors([], (firestore) => deleteDoc(doc(firestore, documentPath))));
  },
);

describe.each([...new Set(ACCESS_ROWS.map((row) => row.path.split("/")[0]))])(
  "%s",
  (collectionId) => {
    const isAdminCollection = ["organizations", "messageReports"].includes(collectionId);

    it(`can be listed without a filter by ${isAdminCollection ? "the platform admin alone" : "no client"}`, () =>
      expectAllowedActors(isAdminCollection ? ["platformAdmin"] : [], (firestore) =>
        getDocs(collection(firestore, collectionId)),
      ));
  },
);
