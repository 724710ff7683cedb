import "./testing/fake-crypto";

import { File } from "expo-file-system";
import NativeFormData from "react-native/Libraries/Network/FormData";

import { appendImage } from "./upload";

it("hands the network a file with each image's exact bytes", async () => {
  const everyByte = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
  const images = [everyByte, everyByte.subarray(1)];
  const form = new NativeFormData();
  for (const image of images) {
    await appendImage(form, "file", `data:image/png;base64,${image.toString("base64")}`);
  }

  const parts = form.getParts();
  expect(parts[0].uri).toMatch(/^file:/);
  expect(parts[0].headers).toEqual({
    "content-type": "image/png",
    "content-disposition": expect.stringContaining('name="file"; filename="file"'),
  });
  expect(parts.map(({ uri }) => Buffer.from(new File(uri).bytesSync()))).toEqual(images);
});
