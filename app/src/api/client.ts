import type { OperationInput, OperationName, OperationOutput } from "@commonkeep/domain/operations";
import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import { httpsCallable, type Functions } from "firebase/functions";

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export async function callOperation<Name extends OperationName>(
  { functions }: FirebaseClient,
  name: Name,
  input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
  const callable = httpsCallable<OperationInput<Name>, OperationOutput<Name>>(
    functions,
    `runOperation/${name}`,
  );
  return (await callable(input)).data;
}
