import { expect, it } from "vitest";
import type { Caller } from "../../support/testServer";
import { reason, setUpJob } from "./setUpJob";

const PHONES = {
  manager: "512-555-0117",
  provider: "512-555-0168",
  member: "512-555-0142",
  office: "512-555-0100",
};

async function setUpContacts(requestFields: object) {
  const fixture = await setUpJob({ status: "completed" });
  const { firestore } = fixture.server;
  await Promise.all([
    ...(["manager", "provider", "member"] as const).map((role) =>
      firestore.doc(`users/${fixture[role].id}`).update({ phone: PHONES[role] }),
    ),
    firestore
      .doc(`organizations/${fixture.organization.id}`)
      .update({ officePhone: PHONES.office }),
    firestore.doc(`requests/${fixture.job.requestId}`).update(requestFields),
  ]);
  async function listPhones(caller: Caller) {
    const { contacts } = await fixture.callOnJob(caller, "getJobContacts");
    return contacts.map(({ phone }) => phone);
  }
  return { ...fixture, listPhones };
}

it("a manager gets the provider's number", async () => {
  const { manager, listPhones } = await setUpContacts({ phoneSharingPermitted: false });

  expect(await listPhones(manager)).toEqual([PHONES.provider]);
});

it("a provider gets only the manager's number without the resident's consent", async () => {
  const { provider, listPhones } = await setUpContacts({ phoneSharingPermitted: false });

  expect(await listPhones(provider)).toEqual([PHONES.manager]);
});

it("a provider gets the resident's number with consent", async () => {
  const { provider, listPhones } = await setUpContacts({ phoneSharingPermitted: true });

  expect(await listPhones(provider)).toEqual([PHONES.manager, PHONES.member]);
});

it("a provider gets the contact number of a consenting resident without an account", async () => {
  const { provider, listPhones } = await setUpContacts({
    phoneSharingPermitted: true,
    contactName: "Mrs. Moore",
    contactPhone: "512-555-0177",
  });

  expect(await listPhones(provider)).toEqual([PHONES.manager, "512-555-0177"]);
});

it("a provider loses the resident's number at confirmation", async () => {
  const { manager, provider, callOnJob, listPhones } = await setUpContacts({
    phoneSharingPermitted: true,
  });

  await callOnJob(manager, "confirmJob");

  expect(await listPhones(provider)).toEqual([PHONES.manager]);
});

it("a provider gets no number after cancellation", async () => {
  const { manager, provider, callOnJob, listPhones } = await setUpContacts({
    phoneSharingPermitted: true,
  });

  await callOnJob(manager, "cancelJob", { reason });

  expect(await listPhones(provider)).toEqual([]);
});

it("a provider gets the office's number if the manager has none", async () => {
  const { server, manager, provider, listPhones } = await setUpContacts({
    phoneSharingPermitted: false,
  });

  await server.firestore.doc(`users/${manager.id}`).update({ phone: null });

  expect(await listPhones(provider)).toEqual([PHONES.office]);
});
