import { html, Html, type Content } from "../../shared/document/html";
import { paletteCss, paletteOf } from "../../shared/document/palette";
import { BASE_STYLES } from "./styles/base";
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
  styles: Html | Html[];
  body: Content;
  /** One of browser/bundles.json, and where it reports to. */
  script?: { source: string; endpoint: string };
}

const APP_COLOR = "#2563EB";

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
