import { renderArt } from "../../seed/seedPhoto";
import type { Screenshot } from "../types";
import { findRequestPath } from "./requests";

export const photoScreenshots: Screenshot[] = [
  {
    name: "viewer",
    login: "manager",
    path: findRequestPath({ reporterId: "walter", status: "diagnosed" }),
    async interact(page) {
      await page.getByRole("button", { name: "Photo 1 of 3" }).click();
      await page.getByRole("button", { name: "Next photo" }).click();
      await page.getByText("2 of 3").waitFor();
    },
  },
  {
    name: "attachments",
    login: "member",
    path: "new-request",
    async interact(page) {
      await page.getByLabel("What is wrong?").fill("Water drips under the sink when it drains.");
      const fileChooser = page.waitForEvent("filechooser");
      await page.getByRole("button", { name: "Choose photos" }).click();
      const images = await Promise.all(["sink-leak", "faucet"].map(renderArt));
      await (
        await fileChooser
      ).setFiles(
        [...images, Buffer.from("unreadable")].map((buffer, index) => ({
          name: `photo-${index}.jpg`,
          mimeType: "image/jpeg",
          buffer,
        })),
      );
      await page.getByRole("button", { name: "Retry upload of photo 3" }).waitFor();
    },
  },
];
