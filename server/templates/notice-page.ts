import { css, html } from "../../shared/document/html";
import { ICONS } from "./icons";
import { renderPage, type PageContext } from "./page";
import { WORDS, type Words } from "./words";

export type Notice = keyof Words["notices"];

const STYLES = css`
  main {
    align-items: center;
    text-align: center;
  }
  main .icon {
    box-sizing: content-box;
    width: 36px;
    height: 36px;
    margin-bottom: 20px;
    padding: 18px;
    border-radius: 50%;
    color: var(--accent);
    background: #fff;
    box-shadow: 0 0 0 12px #ffffff80;
  }
`;

/** What a dead link shows. It names no one, since the visitor no longer has a right to. */
export function renderNoticePage({ notice, ...context }: PageContext & { notice: Notice }): string {
  const { title, advice } = WORDS[context.language].notices[notice];
  return renderPage({
    ...context,
    title,
    description: advice,
    styles: STYLES,
    body: html`<main class="centred">
      ${ICONS.info}
      <h1>${title}</h1>
      <p class="muted">${advice}</p>
    </main>`,
  });
}
