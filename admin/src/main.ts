import { createConsoleClient } from "./api/client";
import { renderConsole, renderMissingSettings } from "./renderConsole";

const REQUIRED_SETTINGS = [
  "VITE_FIREBASE_PROJECT_ID",
  "VITE_FIREBASE_API_KEY",
  "VITE_FIREBASE_APP_ID",
];

const settings: Record<string, string | undefined> = import.meta.env;
const missingNames = REQUIRED_SETTINGS.filter((name) => !settings[name]);

if (missingNames.length > 0) {
  renderMissingSettings(missingNames);
} else {
  const projectId = settings.VITE_FIREBASE_PROJECT_ID;
  const client = createConsoleClient({
    projectId,
    apiKey: settings.VITE_FIREBASE_API_KEY,
    appId: settings.VITE_FIREBASE_APP_ID,
  });
  const functionsUrl = `https://${client.functions.region}-${projectId}.cloudfunctions.net`;
  renderConsole({ ...client, functionsUrl });
}
