import { createGorushPushSender } from "@commonkeep/functions/services/gorushPushSender";
import type { PushOptions } from "@commonkeep/functions/services/pushSender";
import { expect, it } from "vitest";
import { expectRefusal, startHttpServer } from "../support";

const OPTIONS: PushOptions = {
  devices: [
    { token: "apns-1", platform: "ios" },
    { token: "fcm-1", platform: "android" },
    { token: "apns-2", platform: "ios" },
  ],
  isEmergency: false,
  data: { notificationId: "n", userId: "u", orgId: "o", targetType: "job", targetId: "j" },
};

function startRelay(statusCode = 200, failureCount = 0, counts = OPTIONS.devices.length) {
  const logs = Array(failureCount).fill({ type: "failed-push", error: "max capacity reached" });
  return startHttpServer((_request, response) =>
    response.writeHead(statusCode).end(JSON.stringify({ counts, logs, success: "ok" })),
  );
}

function sendPush(url: string | undefined, options: Partial<PushOptions> = {}, timeoutMs?: number) {
  const sender = createGorushPushSender({ PUSH_RELAY_URL: url }, timeoutMs);
  return sender.send(["u"], "Visit scheduled", "Today at 2:00 PM", { ...OPTIONS, ...options });
}

it("posts one notification per platform, with a topic for iOS only", async () => {
  const { url, requests } = await startRelay();
  const sharedFields = {
    title: "Visit scheduled",
    message: "Today at 2:00 PM",
    data: OPTIONS.data,
    priority: "high",
  };

  await sendPush(`${url}/`);

  expect(requests).toMatchObject([{ method: "POST", url: "/api/push" }]);
  expect(JSON.parse(requests[0].body).notifications).toEqual([
    {
      ...sharedFields,
      platform: 1,
      tokens: ["apns-1", "apns-2"],
      topic: "com.commonkeep.app",
      sound: "default",
      "thread-id": "j",
      interruption_level: "active",
    },
    {
      ...sharedFields,
      platform: 2,
      tokens: ["fcm-1"],
      android: { priority: "high", notification: { channel_id: "updates" } },
    },
  ]);
});

it("sends an emergency as time-sensitive and on its own channel", async () => {
  const { url, requests } = await startRelay();

  await sendPush(url, { isEmergency: true });

  expect(JSON.parse(requests[0].body).notifications).toMatchObject([
    { interruption_level: "time-sensitive" },
    { android: { notification: { channel_id: "emergency" } } },
  ]);
});

it("sends the URL's credentials as basic authentication", async () => {
  const { url, requests } = await startRelay();

  await sendPush(url.replace("//", "//relay:p%40ss@"));

  expect(requests[0].headers.authorization).toBe(`Basic ${btoa("relay:p@ss")}`);
});

it("sends nothing for a user without devices", async () => {
  const { url, requests } = await startRelay();

  await sendPush(url, { devices: [] });

  expect(requests).toEqual([]);
});

it("fails on an HTTP error", async () => {
  const { url } = await startRelay(503);

  await expectRefusal(sendPush(url), "service_unavailable");
});

it("fails when the relay reports a failure for every device", async () => {
  const { url } = await startRelay(200, OPTIONS.devices.length);

  await expectRefusal(sendPush(url), "service_unavailable");
});

it("fails when the relay has every device's platform disabled", async () => {
  const { url } = await startRelay(200, 0, 0);

  await expectRefusal(sendPush(url), "service_unavailable");
});

it("succeeds when the relay reports a failure for one device only", async () => {
  const { url } = await startRelay(200, 1);

  await expect(sendPush(url)).resolves.toBeUndefined();
});

it.each(["", "<html>Sign in</html>"])("fails on HTTP 200 with the body %j", async (body) => {
  const { url } = await startHttpServer((_request, response) => response.end(body));

  await expectRefusal(sendPush(url), "service_unavailable");
});

it("fails when the relay does not answer in time", async () => {
  const { url } = await startHttpServer(() => {});

  await expect(sendPush(url, {}, 50)).rejects.toMatchObject({ name: "TimeoutError" });
});

it("reports that it is not configured without a URL", () =>
  expectRefusal(sendPush(undefined), "service_not_configured"));
