import { find } from "./find";
import { report } from "./report";

/** The quote was removed, answered, changed or has expired: the page should say which. */
const OUT_OF_DATE = [404, 409, 410];
const REFUSED_CONTENT = [400, 413, 422];

function showOutcome(): void {
  // The outcome is at the top of the page, and the buttons were pressed anywhere down it.
  history.scrollRestoration = "manual";
  scrollTo(0, 0);
  location.reload();
}

/** `readAnswer` gives the request's body, or null while there is no usable signature. */
export function wireAnswerSheet(
  answer: "approve" | "reject",
  readAnswer: () => object | null,
): void {
  const sheet = find<HTMLDialogElement>(`#${answer}`);
  const form = find("form", sheet);
  const confirm = find<HTMLButtonElement>("[type=submit]", sheet);
  const problem = find(".problem", sheet);
  const { retry = "", badSignature = "" } = form.dataset;
  const showProblem = (message: string) => {
    problem.textContent = message;
    confirm.disabled = false;
  };

  find(`[data-opens=${answer}]`).addEventListener("click", () => sheet.showModal());
  find("[data-closes]", sheet).addEventListener("click", () => sheet.close());
  form.addEventListener("pointerdown", ({ target }) => {
    if (target instanceof HTMLCanvasElement) problem.textContent = "";
  });
  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    const body = readAnswer();
    if (!body) return showProblem(badSignature);
    showProblem("");
    confirm.disabled = true;
    const status = await report(answer, body);
    if (status === null) return showProblem(retry);
    if (status < 300 || OUT_OF_DATE.includes(status)) return showOutcome();
    showProblem(answer === "approve" && REFUSED_CONTENT.includes(status) ? badSignature : retry);
  });
}
