import { Platform } from "react-native";

import { NOW, sampleQuote, sampleUser } from "@shared/testing/samples";

import { fakeExpoModule, setAppState, settle } from "./testing/native";

const printer = fakeExpoModule("ExpoPrint", { printToFileAsync: jest.fn(), print: jest.fn() });
const sharing = fakeExpoModule("ExpoSharing", { shareAsync: jest.fn() });

const { File, Paths } = jest.requireActual("expo-file-system");
const { quoteDocument } = jest.requireActual("@shared/document/quote-document");
const { makePdf, printEngine, printPdf } = jest.requireActual("./print");

const never = () => new Promise(() => {});

const documentFor = (notes = "") =>
  quoteDocument(
    {
      quote: sampleQuote({ number: 42, notes }),
      user: sampleUser(),
      logo: null,
      signature: null,
      link: null,
      now: NOW,
    },
    printEngine,
  );

let jobs = 0;

/** Like the real module, it leaves a file with a meaningless name in the cache. */
async function printToFile({ html }) {
  const file = new File(Paths.cache, `job-${++jobs}.pdf`);
  file.create();
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}

beforeEach(() => {
  jest.useFakeTimers();
  printer.printToFileAsync.mockReset().mockImplementation(printToFile);
  printer.print.mockReset().mockResolvedValue(undefined);
  sharing.shareAsync.mockReset().mockResolvedValue(undefined);
});
afterEach(() => jest.useRealTimers());

it("asks for A4, with the margins in the one place that this system reads", async () => {
  await makePdf(documentFor());
  const [{ html, ...options }] = printer.printToFileAsync.mock.lastCall;
  const margins = { top: 33, right: 0, bottom: 39, left: 0 };
  const onAndroid = Platform.OS === "android";
  expect(options).toEqual({
    width: 595,
    height: 842,
    ...(onAndroid ? { textZoom: 100 } : { margins }),
  });
  expect(/@page \{size: A4;margin: 33pt 0 39pt/.test(html)).toBe(onAndroid);
  expect(html.includes("@page")).toBe(onAndroid);
});

it("gives HTML that needs no script, network or waiting, and keeps its colours", async () => {
  await makePdf(documentFor());
  const [{ html }] = printer.printToFileAsync.mock.lastCall;
  expect(html).toContain("Troca de tomada");
  expect(html).not.toMatch(/<script|<link|src="(?!data:)|url\((?!data:)/);
  expect(html).toContain("-webkit-print-color-adjust: exact");
  expect(html.match(/font-display:swap/g)).toHaveLength(html.match(/@font-face/g).length);
});

it("shares the file under the quote's name, replacing an earlier one", async () => {
  await makePdf(documentFor("primeira versão"));
  await (await makePdf(documentFor("segunda versão"))).share();
  const [uri, options] = sharing.shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/Orcamento-0042-Joao\.pdf$/);
  expect(await new File(uri).text()).toContain("segunda versão");
  expect(options).toEqual({ mimeType: "application/pdf", UTI: "com.adobe.pdf" });
});

it("runs one job at a time, and gives up on one that hangs", async () => {
  printer.printToFileAsync.mockImplementationOnce(never);
  const hung = makePdf(documentFor()).catch((error) => error.message);
  const next = makePdf(documentFor());
  await jest.advanceTimersByTimeAsync(29_000);
  expect(printer.printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(await hung).toBe("Printing timed out");
  await expect(next).resolves.toHaveProperty("share");
});

it("opens one share sheet for a double tap, and stops waiting when the user is back", async () => {
  sharing.shareAsync.mockImplementation(never);
  const pdf = await makePdf(documentFor());
  const done = jest.fn();
  void Promise.all([pdf.share(), pdf.share()]).then(done);
  setAppState("background");
  await jest.advanceTimersByTimeAsync(600_000);
  expect(done).not.toHaveBeenCalled();
  setAppState("active");
  await jest.advanceTimersByTimeAsync(1_000);
  await settle();
  expect(done).toHaveBeenCalled();
  expect(sharing.shareAsync).toHaveBeenCalledTimes(1);
});

it("reports a refused share, and can try again", async () => {
  sharing.shareAsync.mockRejectedValueOnce(new Error("No app can open it"));
  const pdf = await makePdf(documentFor());
  await expect(pdf.share()).rejects.toThrow("No app can open it");
  await expect(pdf.share()).resolves.toBeUndefined();
});

it("prints the finished file, and takes a closed dialog for no error", async () => {
  printer.print.mockRejectedValueOnce(
    Object.assign(new Error("Closed"), { code: "ERR_PRINT_INCOMPLETE" }),
  );
  await printPdf(documentFor());
  expect(printer.print).toHaveBeenCalledWith({
    uri: expect.stringMatching(/Orcamento-0042-Joao\.pdf$/),
  });
  printer.print.mockRejectedValueOnce(new Error("Out of paper"));
  await expect(printPdf(documentFor())).rejects.toThrow("Out of paper");
});
