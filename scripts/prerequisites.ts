import which from "which";

const PREREQUISITES = {
  java: { label: "Java 17 or later", commands: ["java"] },
  firebase: {
    label: "The Firebase CLI (npm install --global firebase-tools@14)",
    commands: ["firebase"],
  },
  chromium: {
    label: "Chromium (or set CHROMIUM_PATH)",
    commands: [
      process.env.CHROMIUM_PATH,
      "chromium-headless-shell",
      "chromium",
      "chromium-browser",
      "google-chrome",
    ],
  },
};

/** Returns the executable path of `name`. Exits with a one-line message if it is not installed. */
export function requireProgram(name: keyof typeof PREREQUISITES): string {
  const { label, commands } = PREREQUISITES[name];
  for (const command of commands) {
    const executablePath = command ? which.sync(command, { nothrow: true }) : null;
    if (executablePath) return executablePath;
  }
  console.error(`${label} is required and was not found on PATH.`);
  process.exit(1);
}
