import type { PdfLayout } from "../model/user";
import type { Masthead } from "./blocks/masthead";
import { css, cssString, html, type Content, type Html } from "./html";
import { BASE_STYLES } from "./layouts/base-styles";
import { bold } from "./layouts/bold";
import { classic } from "./layouts/classic";
import type { Layout } from "./layouts/layout";
import { minimal } from "./layouts/minimal";
import type { Spacing } from "./pagination";
import { paletteCss } from "./palette";
import { PAGE_MARGINS_PT, PAPER_PX } from "./paper";
import type { PrintEngine } from "./types";

export const LAYOUTS: Record<PdfLayout, Layout> = { classic, bold, minimal };

interface Sheet {
  layout: Layout;
  engine: PrintEngine;
  masthead: Masthead;
  spacing: Spacing;
  styles?: Html;
  body: Content;
}

const { top, bottom } = PAGE_MARGINS_PT;
const LONGEST_RUNNING_NAME = 56;

function shortened(name: string): string {
  const characters = [...name];
  if (characters.length <= LONGEST_RUNNING_NAME) return name;
  return `${characters.slice(0, LONGEST_RUNNING_NAME).join("").trimEnd()}…`;
}

/** Chromium before 131 ignores the margin boxes, and prints the pages without a footer. */
const chromiumPages = (footer: string, bleeds: boolean) => css`
  @page {
    size: A4;
    margin: ${top}pt 0 ${bottom}pt;
    font:
      10px Text,
      Roboto,
      Arial,
      sans-serif;
    color: var(--muted);
    @bottom-left {
      content: ${cssString(footer)};
      width: 80%;
      padding-left: 52px;
    }
    @bottom-right {
      content: "Página " counter(page) " de " counter(pages);
      padding-right: 52px;
    }
  }
  ${
    bleeds &&
    css`
      @page :first {
        margin-top: 0;
      }
    `
  }
`;

// WebKit lays a page out 744 px wide and shrinks what is wider, which gives Chromium's scale.
// Its margins are a print option, and an @page margin would be added to them.
const WEBKIT_PAGES = css`
  body {
    width: ${PAPER_PX.width}px;
  }
`;

const ON_SCREEN = css`
  @media screen {
    html {
      background: #e2e8f0;
      scrollbar-width: none;
    }
    /* The root's own background stops the body's from spreading past the sheet. */
    body {
      --top: ${top}pt;
      width: ${PAPER_PX.width}px;
      min-height: ${PAPER_PX.height}px;
      margin: 0 auto;
      padding-top: var(--top);
      padding-bottom: ${bottom}pt;
      background: #fff;
    }
    /* Following the link from a preview would count as the client's view. */
    a {
      pointer-events: none;
    }
  }
`;

/** The whole HTML file around a document's body: the same for the preview and for print. */
export function sheet({ layout, engine, masthead, spacing, styles, body }: Sheet): string {
  const { brand, title, label } = masthead;
  const bleeds = engine === "chromium" && layout.bleeds === true;
  const pages =
    engine === "webkit"
      ? WEBKIT_PAGES
      : chromiumPages(`${shortened(brand.name)} · ${title} ${label}`, bleeds);
  const allStyles = [
    paletteCss(brand.colorHex),
    BASE_STYLES,
    layout.styles,
    styles,
    pages,
    ON_SCREEN,
  ];
  // prettier-ignore
  return html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <meta name="color-scheme" content="only light" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${title} ${label} · ${brand.name}</title>
        <style>${allStyles}</style>
      </head>
      <body class="${spacing} ${bleeds && "bleeds"}">
        ${layout.masthead(masthead)}
        <main>${body}</main>
      </body>
    </html>`.markup;
}
