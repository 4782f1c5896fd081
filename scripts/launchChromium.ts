import { chromium } from "playwright-core";
import { requireProgram } from "./prerequisites";

export function launchChromium() {
  return chromium.launch({
    executablePath: requireProgram("chromium"),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--no-first-run",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
    ],
  });
}
