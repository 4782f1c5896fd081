import { releasePushTokens } from "@commonkeep/functions/notifications/pushTokens";
import { expect, it } from "vitest";
import { createUser } from "../../factories/people";
import { createTestServer, expectRefusal } from "../support";

const PHONE = { token: "phone/token:1", platform: "android" } as const;
const TABLET = { token: "tablet-token", platform: "ios" } as const;

async function createUserWithPhone() {
  const server = createTestServer();
  const user = await createUser(server, "member");
  await server.call(user, "savePushToken", PHONE);
  const readDevices = async ({ id } = user) => (await server.read("users", id)).pushDevices;
  return { server, user, readDevices };
}

it("keeps each of a user's devices once, newest first", async () => {
  const { server, user, readDevices } = await createUserWithPhone();

  await server.call(user, "savePushToken", TABLET);
  await server.call(user, "savePushToken", TABLET);

  expect(await readDevices()).toEqual([TABLET, PHONE]);
});

it("drops the oldest device beyond five", async () => {
  const { server, user, readDevices } = await createUserWithPhone();

  for (const token of ["1", "2", "3", "4", "5"])
    await server.call(user, "savePushToken", { token, platform: "ios" });

  expect((await readDevices()).map(({ token }) => token)).toEqual(["5", "4", "3", "2", "1"]);
});

it("moves a token to the account that signs in on the phone next", async () => {
  const { server, readDevices } = await createUserWithPhone();
  const nextUser = await createUser(server, "member");

  await server.call(nextUser, "savePushToken", PHONE);

  expect([await readDevices(), await readDevices(nextUser)]).toEqual([[], [PHONE]]);
});

it("detaches a token, also when the call is repeated", async () => {
  const { server, user } = await createUserWithPhone();

  await server.call(user, "deletePushToken", PHONE);
  await server.call(user, "deletePushToken", PHONE);

  expect(await server.read("users", user.id)).toMatchObject({ pushDevices: [], pushToken: null });
});

it("a user cannot detach another account's token", async () => {
  const { server, readDevices } = await createUserWithPhone();

  await server.call(await createUser(server, "member"), "deletePushToken", PHONE);

  expect(await readDevices()).toEqual([PHONE]);
});

it("forgets the tokens of a deleted account", async () => {
  const { server, user } = await createUserWithPhone();

  await releasePushTokens.run({ params: { userId: user.id } }, server);

  expect((await server.firestore.collection("pushTokenOwners").get()).empty).toBe(true);
});

it("refuses an unknown platform", async () => {
  const { server, user } = await createUserWithPhone();

  await expectRefusal(
    server.call(user, "savePushToken", { token: "token", platform: "web" }),
    "invalid_input",
  );
});
