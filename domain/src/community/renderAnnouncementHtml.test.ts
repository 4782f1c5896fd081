import { expect, it } from "vitest";
import { renderQrCode } from "../organizations/renderQrCode";
import { renderAnnouncementHtml } from "./renderAnnouncementHtml";

const notice = {
  organizationName: "Maple Court HOA",
  title: "Water off",
  body: "From 9 to 11 AM.",
  byline: "Dana Whitfield",
  joinHeading: "Join us",
  joinInstructions: "Scan the code.",
  inviteCode: "7KQ4MXW92D",
};

it("shows the join link as a QR code and the code as text", () => {
  const html = renderAnnouncementHtml(notice);

  expect(html).toContain(renderQrCode("commonkeep://join?code=7KQ4MXW92D"));
  expect(html).toContain("7KQ4M-XW92D");
});

it("keeps markup in a manager's text inert", () => {
  const html = renderAnnouncementHtml({ ...notice, title: "<b>Café</b>", body: "<script>" });

  expect(html).toContain("&lt;b&gt;Café&lt;/b&gt;");
  expect(html).not.toContain("<script>");
});

it.each([
  ["a short notice large enough for a notice board", "From 9 to 11 AM.", 22],
  ["a long notice small", "Work starts on Monday. ".repeat(100), 12],
  ["a notice of many short lines small", "Monday\n".repeat(25), 12],
])("sets %s", (_name, body, expectedSizePt) => {
  expect(renderAnnouncementHtml({ ...notice, body })).toContain(
    `<article style="font-size: ${expectedSizePt}pt">`,
  );
});
