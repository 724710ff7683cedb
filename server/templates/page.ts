import { css, html, Html, type Content } from "../../shared/document/html";
import { paletteCss, paletteOf } from "../../shared/document/palette";
import { WORDS, type PageLanguage } from "./words";

/** What every public page is told about its request. */
export interface PageContext {
  language: PageLanguage;
  /** The Content-Security-Policy nonce of the page's one style sheet and one script. */
  nonce: string;
}

interface Page extends PageContext {
  title: string;
  /** The second line of WhatsApp's link preview. */
  description: string;
  colorHex?: string;
  styles: Html;
  body: Content;
  /** One of browser/bundles.json, and where it reports to. */
  script?: { source: string; endpoint: string };
}

const APP_COLOR = "#2563EB";

const BASE_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    -webkit-text-size-adjust: 100%;
    text-size-adjust: 100%;
  }
  body {
    font:
      1rem/1.45 system-ui,
      -apple-system,
      Roboto,
      "Segoe UI",
      Arial,
      sans-serif;
    color: var(--ink);
    background: var(--tint);
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 1.5rem;
    line-height: 1.2;
    letter-spacing: -0.015em;
  }
  .muted {
    color: var(--muted);
  }
  .button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    width: 100%;
    min-height: 52px;
    padding: 8px 16px;
    border: 1px solid var(--accent);
    border-radius: 26px;
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    color: var(--accent);
    background: #fff;
    cursor: pointer;
    touch-action: manipulation;
  }
  .button.primary {
    color: var(--onFill);
    background: var(--fill);
    border-color: var(--fill);
  }
  .button:active {
    transform: scale(0.98);
    filter: brightness(0.92);
  }
  .button:disabled {
    opacity: 0.6;
  }
  :focus-visible {
    outline: 2px solid var(--ink);
    outline-offset: 2px;
  }
  .icon {
    flex: none;
    width: 1.25em;
    height: 1.25em;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .centred {
    display: flex;
    flex-direction: column;
    justify-content: center;
    gap: 12px;
    max-width: 420px;
    min-height: 100vh;
    min-height: 100svh;
    margin: 0 auto;
    padding: 24px 20px;
  }
`;

export function renderPage(page: Page): string {
  const { title, description, nonce, script, colorHex = APP_COLOR } = page;
  const styles = html`${paletteCss(colorHex)}${BASE_STYLES}${page.styles}`;
  // prettier-ignore
  return html`<!doctype html>
    <html lang="${WORDS[page.language].languageTag}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="same-origin" />
        <meta name="color-scheme" content="only light" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="theme-color" content="${paletteOf(colorHex).fill}" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <style nonce="${nonce}">${styles}</style>
      </head>
      <body data-endpoint="${script?.endpoint}">
        ${page.body}
        ${script && html`<script nonce="${nonce}">${new Html(script.source)}</script>`}
      </body>
    </html>`.markup;
}
