import {
  clearMirror,
  findMirroredDocument,
  readMirror,
  writeMirror,
} from "@commonkeep/app/src/storage/mirror";
import AsyncStorage from "@react-native-async-storage/async-storage";

const DOCUMENTS = [{ id: "a", createdAt: new Date("2027-01-04T08:00:00Z") }];

afterEach(() => AsyncStorage.clear());

it("returns documents with their dates", async () => {
  await writeMirror("maya", "requests?all", DOCUMENTS);

  expect((await readMirror("maya", "requests?all"))?.documents).toEqual(DOCUMENTS);
});

it("keeps one user's entries from another", async () => {
  await writeMirror("maya", "requests?all", DOCUMENTS);

  expect(await readMirror("tom", "requests?all")).toBeUndefined();
});

it("finds a document in a list of its collection", async () => {
  await writeMirror("maya", "requests?all", DOCUMENTS);

  expect((await findMirroredDocument("maya", "requests", "a"))?.documents).toEqual(DOCUMENTS);
});

it("reads an entry in format version 1", async () => {
  const storedText =
    '{"json":{"savedAt":"2027-01-04T09:00:00.000Z","documents":[{"id":"a"}]},"meta":{"values":{"savedAt":["Date"]},"v":1}}';
  await AsyncStorage.setItem("v1/maya/mirror/requests?all", storedText);

  expect(await readMirror("maya", "requests?all")).toEqual({
    savedAt: new Date("2027-01-04T09:00:00Z"),
    documents: [{ id: "a" }],
  });
});

it.each(["{truncated", "null", '{"json":{"documents":7}}'])(
  "drops the corrupt entry %s",
  async (storedText) => {
    await AsyncStorage.setItem("v1/maya/mirror/requests?all", storedText);

    expect(await readMirror("maya", "requests?all")).toBeUndefined();
  },
);

it("evicts the oldest entries beyond 200", async () => {
  for (let index = 0; index < 205; index++)
    await writeMirror("maya", `requests?${index}`, DOCUMENTS);

  expect([
    await readMirror("maya", "requests?4"),
    (await readMirror("maya", "requests?5"))?.documents,
  ]).toEqual([undefined, DOCUMENTS]);
});

it("evicts the oldest entries beyond its size limit", async () => {
  const largeDocuments = [{ id: "a", text: "a".repeat(900_000) }];
  for (const key of ["first", "second", "third"]) await writeMirror("maya", key, largeDocuments);

  expect(await AsyncStorage.getAllKeys()).toEqual(
    expect.not.arrayContaining(["v1/maya/mirror/first"]),
  );
});

it("clears entries whose write was still queued", async () => {
  void writeMirror("maya", "requests?all", DOCUMENTS);
  await clearMirror("maya");

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
