import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, setDoc, setLogLevel, type DocumentData } from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { afterAll, expect } from "vitest";

export const RULES_TEXT = readFileSync("firestore.rules", "utf8");

/** `removedMember` and `removedManager` are still named in documents, but have no membership. */
export const ACTORS = [
  "signedOut",
  "outsider",
  "platformAdmin",
  "manager",
  "secondManager",
  "member",
  "neighbor",
  "otherPropertyMember",
  "removedMember",
  "removedManager",
  "otherManager",
  "provider",
  "otherProvider",
] as const;
export type Actor = (typeof ACTORS)[number];

function buildMembership(
  userId: Actor,
  orgId: string,
  role: string,
  propertyId: string | null = null,
  unit: string | null = null,
) {
  return {
    [`memberships/${orgId}_${userId}`]: {
      userId,
      orgId,
      role,
      propertyId,
      unit,
      unitKey: unit?.toLowerCase() ?? null,
    },
  };
}

const BASE_DOCUMENTS = {
  ...buildMembership("manager", "org", "manager"),
  ...buildMembership("secondManager", "org", "manager"),
  ...buildMembership("member", "org", "member", "property", "4B"),
  ...buildMembership("neighbor", "org", "member", "property", "7A"),
  ...buildMembership("otherPropertyMember", "org", "member", "secondProperty", "4B"),
  ...buildMembership("otherManager", "otherOrg", "manager"),
  "properties/property": { orgId: "org" },
  "properties/secondProperty": { orgId: "org" },
  "properties/foreignProperty": { orgId: "otherOrg" },
};

/** Loads the rules into a project of its own, with organization `org`, its `property`, the actors' memberships and `documents`. */
export async function createRulesEnvironment(documents: Record<string, DocumentData> = {}) {
  setLogLevel("silent");
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    firestore: { rules: RULES_TEXT },
  });
  afterAll(() => environment.cleanup());

  /** Writes documents by path, past the rules. */
  function storeDocuments(dataByPath: Record<string, DocumentData>) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all(
        Object.entries(dataByPath).map(([path, data]) => setDoc(doc(firestore, path), data)),
      );
    });
  }

  function createContext(actor: Actor) {
    if (actor === "signedOut") return environment.unauthenticatedContext();
    return environment.authenticatedContext(
      actor,
      actor === "platformAdmin" ? { platformAdmin: true } : {},
    );
  }

  await storeDocuments({ ...BASE_DOCUMENTS, ...documents });
  // An actor's name is its uid.
  const clients = Object.fromEntries(
    ACTORS.map((actor) => [actor, createContext(actor).firestore()]),
  );
  return { clients, storeDocuments };
}

export async function expectDenied(operation: Promise<unknown>) {
  await expect(operation).rejects.toMatchObject({ code: "permission-denied" });
}

/** Resolves to whether the rules allowed `operation`. Any error but permission-denied is thrown. */
export function isAllowed(operation: Promise<unknown>) {
  return operation.then(
    () => true,
    (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  );
}

export async function expectAllowed(operation: Promise<unknown>) {
  expect(await isAllowed(operation)).toBe(true);
}
