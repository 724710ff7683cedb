// Reads one {transcript, clients, catalog} JSON object a line and prints one draft a line.
import { createInterface } from "node:readline";
import { plainDraftOf, type PlainRequest } from "../shared/voice/plain-draft";

createInterface({ input: process.stdin }).on("line", (line) => {
  if (line.trim()) console.log(JSON.stringify(plainDraftOf(JSON.parse(line) as PlainRequest)));
});
