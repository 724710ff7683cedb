import { html, type Content } from "../../shared/document/html";
import type { QuoteView } from "../../shared/document/quote-view";
import { LIMITS } from "../../shared/model/limits";
import type { Words } from "./words";

interface Sheet {
  answer: "approve" | "reject";
  title: string;
  fields: Content;
  confirm: string;
}

const sheet = ({ answer, title, fields, confirm }: Sheet, words: Words) =>
  html`<dialog id="${answer}" aria-labelledby="${answer}-title">
    <form data-retry="${words.retry}" data-bad-signature="${words.badSignature}">
      <h2 id="${answer}-title">${title}</h2>
      ${fields}
      <p class="problem" role="alert"></p>
      <button class="button primary" type="submit">${confirm}</button>
      <button class="button quiet" type="button" data-closes>${words.cancel}</button>
    </form>
  </dialog>`;

const signatureFields = (view: QuoteView, words: Words) =>
  html`<p class="muted"><b lang="pt-BR">Total ${view.total}.</b> ${words.signHint}</p>
    <div class="pad">
      <canvas role="img" aria-label="${words.signaturePad}"></canvas>
      <button class="button quiet" type="button" id="clear">${words.clear}</button>
    </div>
    <details>
      <summary id="typed-name-label">${words.typedName}</summary>
      <input
        id="typed-name"
        aria-labelledby="typed-name-label"
        autocomplete="name"
        maxlength="${LIMITS.name}"
      />
    </details>`;

const reasonField = (words: Words) =>
  html`<label class="muted" for="reason">${words.reason}</label>
    <textarea id="reason" rows="3" maxlength="${LIMITS.terms}"></textarea>`;

/** The two buttons that stay at the foot of the screen, and the sheet that each opens. */
export const answerControls = (view: QuoteView, words: Words) =>
  html`<noscript><p class="card">${words.needsScript}</p></noscript>
    <div class="answers">
      <button class="button" type="button" data-opens="reject">${words.reject}</button>
      <button class="button primary" type="button" data-opens="approve">${words.approve}</button>
    </div>
    ${sheet({ answer: "approve", title: words.signTitle, fields: signatureFields(view, words), confirm: words.confirmApproval }, words)}
    ${sheet({ answer: "reject", title: words.rejectTitle, fields: reasonField(words), confirm: words.confirmRejection }, words)}`;
