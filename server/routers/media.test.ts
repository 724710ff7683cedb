import { crc32, deflateSync } from "node:zlib";

import { describe, expect, it } from "vitest";

import { sha256Hex } from "../services/secrets";
import { formWith } from "../testing/caller";
import { blankPng, dataUriOf, drawPng, logoPng, signaturePng } from "../testing/images";
import { draftQuote, serverForTests } from "../testing/provider";

const server = serverForTests();

function chunk(type: string, data: Buffer) {
  const frame = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  frame.writeUInt32BE(data.length);
  frame.writeUInt32BE(crc32(frame.subarray(4, -4)), frame.length - 4);
  return frame;
}

function header(side: number, interlace = 0) {
  const data = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 6, 0, 0, interlace]);
  data.writeUInt32BE(side, 0);
  data.writeUInt32BE(side, 4);
  return chunk("IHDR", data);
}

const ZEROS = chunk("IDAT", deflateSync(Buffer.alloc(20_000_000)));
const inflating = (...headers: Buffer[]) =>
  Buffer.concat([logoPng().subarray(0, 8), ...headers, ZEROS, chunk("IEND", Buffer.alloc(0))]);

describe("a logo", () => {
  it("is stored under its hash, and served as it came", async () => {
    const api = await server.signIn();
    const png = logoPng();
    const path = `/media/logo/${sha256Hex(dataUriOf(png))}`;
    expect((await api.upload("/media/logo", png)).body).toEqual({ path });
    expect((await api.upload("/media/logo", png)).body).toEqual({ path });
    const { bytes, headers } = await api.get(path);
    expect([bytes, headers.get("content-type")]).toEqual([png, "image/png"]);
    expect((await api.get(`${path}?as=dataUri`)).body).toEqual({ dataUri: dataUriOf(png) });
  });

  it.each([
    ["an SVG", Buffer.from("<svg><script>alert(1)</script></svg>"), 422, "must be a PNG"],
    ["an empty file", Buffer.alloc(0), 422, "must be a PNG"],
    ["half a PNG", logoPng().subarray(0, 70), 422, "damaged"],
    ["a file of over 1 MB", Buffer.alloc(1_000_001), 413, "file"],
    ["a file of far more", Buffer.alloc(3_000_000), 413, "file"],
    ["an image of 900 million pixels", inflating(header(30_000)), 422, "million pixels"],
    ["one that says so in a second header", inflating(header(1), header(30_000)), 422, "be a PNG"],
    ["one that could inflate unchecked", inflating(header(1, 1)), 422, "interlaced"],
  ])("cannot be %s", async (_what, bytes, status, problem) => {
    const api = await server.signIn();
    expect(await api.upload("/media/logo", bytes)).toMatchObject({
      status,
      body: { field: "file", message: expect.stringContaining(problem) },
    });
    expect((await api.get("/sync")).body.latest).toBe(1);
  });

  it("must come as the file of a form", async () => {
    const api = await server.signIn();
    const broken = { "Content-Type": "multipart/form-data; boundary=x" };
    for (const reply of [
      await api.put("/media/logo", {}),
      await api.put("/media/logo", formWith(logoPng(), "picture")),
      await api.send("PUT", "/media/logo", "--x\r\nnonsense", broken),
    ]) {
      expect(reply).toMatchObject({ status: 400, body: { field: "file" } });
    }
  });
});

describe("the provider's signature", () => {
  it("approves nothing", async () => {
    const api = await server.signIn();
    const { id } = await draftQuote(api);
    const { path } = (await api.upload(`/media/signature/${id}`, signaturePng())).body;
    expect((await api.get(path)).bytes).toEqual(signaturePng());
    expect((await api.get(`/quotes/${id}`)).body.signaturePath).toBeNull();
  });

  it.each([
    ["a blank", blankPng(), 422],
    ["a dot", drawPng(600, 200, (x, y) => Math.hypot(x - 300, y - 100) < 6), 422],
    ["two dots far apart", drawPng(600, 200, (x, y) => x % 400 < 6 && y < 6), 422],
    ["a solid block", drawPng(600, 200, () => true), 422],
    ["a thin line", drawPng(600, 200, (x, y) => x < 60 && y === 100), 200],
    ["an upright stroke", drawPng(600, 200, (x, y) => x === 9 && y < 60), 200],
  ])("answers %s with its status", async (_what, png, status) => {
    const api = await server.signIn();
    const { id } = await draftQuote(api);
    expect((await api.upload(`/media/signature/${id}`, png)).status).toBe(status);
  });
});
