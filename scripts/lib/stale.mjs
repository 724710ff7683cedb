import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const IS_TEST = /\.test\.tsx?$|[\\/]testing[\\/]/;

function filesOf(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return IS_TEST.test(path) ? [] : [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesOf(join(path, name)));
}

/**
 * Calls `make` unless the folder `output` was last made from these very inputs and settings.
 * It goes by content, since a checkout or an unpacked archive has meaningless dates.
 */
export async function whenStale({ output, inputs, settings = [] }, make) {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  for (const file of inputs.flatMap(filesOf)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest("hex");

  const stamp = join(output, ".made-from");
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) return;
  await make();
  writeFileSync(stamp, fingerprint);
}
