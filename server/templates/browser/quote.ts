import { wireAnswerSheet } from "./answer-sheet";
import { wireCopyButton } from "./copy-button";
import { find } from "./find";
import { groundLogo } from "./logo-ground";
import { reportViewOnceVisible } from "./report";
import { signatureField } from "./signature-field";

const has = (selector: string) => document.querySelector(selector) !== null;

reportViewOnceVisible();

if (has(".logo")) void groundLogo(find(".logo"), find(".logo img"));

if (has("#copy")) wireCopyButton(find("#copy"), find("#pix-code"));

if (has("#approve")) {
  const readSignature = signatureField(find("canvas"), find("#typed-name"), find("#clear"));
  wireAnswerSheet("approve", () => {
    const signature = readSignature();
    return signature === null ? null : { signature };
  });
}

if (has("#reject")) {
  wireAnswerSheet("reject", () => ({ reason: find<HTMLTextAreaElement>("#reason").value.trim() }));
}
