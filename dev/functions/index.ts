import { createFunctions } from "@commonkeep/functions/createFunctions";
import { initializeApp } from "firebase-admin/app";
import { createDevContext } from "./createDevContext";

export default createFunctions(createDevContext(initializeApp()));
