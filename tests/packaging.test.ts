import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { isBuiltin } from "node:module";
import { build } from "esbuild";
import { expect, it } from "vitest";

import { dependencies, devDependencies } from "../package.json";

// The app's libraries are bundled, so they are devDependencies and an installed package is spared
// them. These tests hold the two things that such a split could break.

it("depends on every package that the server imports", async () => {
  const { metafile } = await build({
    entryPoints: ["server/local.ts", "server/production.ts"],
    outdir: "unwritten",
    write: false,
    metafile: true,
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
  });
  const imported = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => path.match(/^(@[^/]+\/)?[^/]+/)[0]);

  expect(imported).toContain("express");
  expect(imported.filter((name) => !(name in dependencies))).toEqual([]);
});

it("links every library with native code into the Android app", () => {
  const autolinking = (command) =>
    JSON.parse(
      execFileSync(process.execPath, [
        "node_modules/expo/bin/autolinking",
        ...[command, "--platform", "android", "--json"],
      ]),
    );
  const linked = [
    ...autolinking("resolve").modules.map(({ packageName }) => packageName),
    ...Object.keys(autolinking("react-native-config").dependencies),
  ];
  const native = Object.keys(devDependencies).filter((name) =>
    existsSync(`node_modules/${name}/android/build.gradle`),
  );

  expect(native).toContain("expo-speech-recognition");
  expect(native.filter((name) => !linked.includes(name))).toEqual([]);
});
