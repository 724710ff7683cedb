import { find } from "./find";

const CONFIRMATION_MS = 3_000;

async function copy(code: HTMLElement): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(code.textContent ?? "");
    return true;
  } catch {
    // Browsers inside other apps often lack the clipboard API, or refuse it.
    getSelection()?.selectAllChildren(code);
    return document.execCommand("copy");
  }
}

export function wireCopyButton(button: HTMLElement, code: HTMLElement): void {
  const label = find("span", button);
  const invitation = label.textContent;
  button.addEventListener("click", async () => {
    label.textContent = ((await copy(code)) ? button.dataset.copied : button.dataset.byHand) ?? "";
    setTimeout(() => (label.textContent = invitation), CONFIRMATION_MS);
  });
}
