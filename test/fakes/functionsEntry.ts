import { createFunctions } from "@commonkeep/functions/createFunctions";
import { initializeApp } from "firebase-admin/app";
import { createFakeContext } from "./createFakeContext";

export default createFunctions(createFakeContext(initializeApp()));
