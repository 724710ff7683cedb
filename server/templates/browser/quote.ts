import { wireAnswerSheet } from "./answer-sheet";
import { wireCopyButton } from "./copy-button";
import { find } from "./find";
import { reportViewOnceVisible } from "./report";
import { signatureField } from "./signature-field";

reportViewOnceVisible();

if (document.querySelector("#copy")) wireCopyButton(find("#copy"), find("#pix-code"));

if (document.querySelector(".answers")) {
  const readSignature = signatureField(find("canvas"), find("#typed-name"), find("#clear"));
  wireAnswerSheet("approve", () => {
    const signature = readSignature();
    return signature === null ? null : { signature };
  });
  wireAnswerSheet("reject", () => ({ reason: find<HTMLTextAreaElement>("#reason").value.trim() }));
}
