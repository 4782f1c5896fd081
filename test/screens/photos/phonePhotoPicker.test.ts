import { phonePhotoPicker } from "@commonkeep/app/src/services/phonePhotoPicker";
import { ImageManipulator } from "expo-image-manipulator";
import { getPendingResultAsync } from "expo-image-picker";

jest.mock("expo-image-picker", () => ({ getPendingResultAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

/** Makes the native manipulator decode every file to `width` × `height`. */
function stubManipulator(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: "file:///cache/out.jpg", base64: "/9j/" }));
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    resize: jest.fn(() => context),
    release() {},
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

it("re-encodes even a small HEIC as a JPEG, without enlarging it", async () => {
  const { resize, saveAsync } = stubManipulator(600, 800);

  const file = await phonePhotoPicker.convertToJpeg("file:///IMG_0001.HEIC");

  expect(file.uri).toBe("file:///cache/out.jpg");
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  expect(resize).not.toHaveBeenCalled();
});

it.each([
  [6048, 8064, { height: 1600 }],
  [8064, 6048, { width: 1600 }],
])("scales a %i × %i photo by its longer side", async (width, height, expectedSize) => {
  const { resize } = stubManipulator(width, height);

  await phonePhotoPicker.convertToJpeg("file:///IMG_0002.HEIC");

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it.each([
  [{ canceled: false, assets: [{ uri: "file:///a.jpg" }] }, ["file:///a.jpg"]],
  [{ canceled: true, assets: null }, []],
  [{ code: "ERR", message: "The pick failed" }, []],
  [null, []],
])("recovers the pending result %j", async (result, expectedUris) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await phonePhotoPicker.recoverPhotos()).toEqual(expectedUris);
});
