import { buildSync } from "esbuild";

function bundle(page: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [`server/templates/browser/${page}.ts`],
    bundle: true,
    minify: true,
    write: false,
    format: "iife",
    // The oldest Safari with <dialog>, and the Chrome of a phone that stopped updating.
    target: ["safari15.4", "chrome80"],
  });
  return outputFiles.map(({ text }) => text.trim()).join("");
}

export const bundlePageScripts = () => ({ quote: bundle("quote"), card: bundle("card") });
