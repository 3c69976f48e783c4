import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import { photoPicker } from "./photoPicker";

jest.mock("expo-image-picker", () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const ENCODED_BYTES = Uint8Array.of(0xff, 0xd8);

function writeCacheFile(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { uri: file.uri };
}

function mockPickedPhoto(width: number, height: number) {
  const assets = [writeCacheFile("picked.jpg", "pixels and GPS position")];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets } as never);
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async () => writeCacheFile("encoded.jpg", ENCODED_BYTES),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context;
}

test.each([
  [4000, 3000, [[{ width: 512 }]]],
  [3000, 4000, [[{ height: 512 }]]],
  [300, 200, []],
])("a photo of %d × %d px is limited to 512 px", async (width, height, expectedResizeCalls) => {
  const context = mockPickedPhoto(width, height);

  await photoPicker.pickPhoto("library");

  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
});

test("a small photo is encoded again too, which drops its location", async () => {
  mockPickedPhoto(300, 200);

  expect(await photoPicker.pickPhoto("library")).toEqual(ENCODED_BYTES);
});

test("no copy of the photo stays in the cache", async () => {
  mockPickedPhoto(4000, 3000);

  await photoPicker.pickPhoto("library");

  expect(Paths.cache.list()).toEqual([]);
});

test("no copy of an undecodable photo stays in the cache", async () => {
  mockPickedPhoto(4000, 3000).renderAsync.mockRejectedValue(new Error("Could not load the image"));

  await expect(photoPicker.pickPhoto("library")).rejects.toThrow("Could not load");

  expect(Paths.cache.list()).toEqual([]);
});

test("cancelling the camera returns null", async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto("camera")).toBeNull();
});
