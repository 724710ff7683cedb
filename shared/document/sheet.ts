import type { PdfLayout } from "../model/user";
import type { Masthead } from "./blocks/masthead";
import { css, cssString, html, type Content, type Html } from "./html";
import { bold } from "./layouts/bold";
import { classic } from "./layouts/classic";
import type { Layout } from "./layouts/layout";
import { minimal } from "./layouts/minimal";
import type { Extent } from "./pagination";
import { paletteCss } from "./palette";
import { PAGE_MARGINS_PT, PAPER_PX } from "./paper";
import { BASE_STYLES } from "./styles/base";
import type { PrintEngine } from "./types";

export const LAYOUTS: Record<PdfLayout, Layout> = { classic, bold, minimal };

export interface SheetBody {
  content: Content;
  styles?: Html;
  /** In CSS pixels, as is the air: the unit of vertical gaps. */
  fontSize: number;
  air: number;
}

const { top, bottom } = PAGE_MARGINS_PT;
const LONGEST_RUNNING_NAME = 56;

/** iOS gives every page the same margins, so nothing bleeds there. */
const bleedsOn = (engine: PrintEngine, layout: Layout) => layout.bleeds && engine === "chromium";

/** How much of the first page's text area the masthead takes. */
export const mastheadExtent = (layout: Layout, engine: PrintEngine, masthead: Masthead): Extent =>
  layout.mastheadExtent(masthead, bleedsOn(engine, layout));

function shortened(name: string): string {
  const characters = [...name];
  if (characters.length <= LONGEST_RUNNING_NAME) return name;
  return `${characters.slice(0, LONGEST_RUNNING_NAME).join("").trimEnd()}…`;
}

/** Chromium before 131 ignores the margin boxes, and prints the pages without a footer. */
const chromiumPages = (footer: string, { gutter, bleeds }: Layout) => css`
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
      padding-left: ${gutter}px;
      white-space: nowrap;
    }
    @bottom-right {
      content: "Página " counter(page) " de " counter(pages);
      padding-right: ${gutter}px;
      white-space: nowrap;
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
export function sheet(
  layout: Layout,
  engine: PrintEngine,
  masthead: Masthead,
  body: SheetBody,
): string {
  const { brand, title, label } = masthead;
  const pages =
    engine === "webkit"
      ? WEBKIT_PAGES
      : chromiumPages(`${shortened(brand.name)} · ${title} ${label}`, layout);
  const measures = css`
    body {
      --air: ${body.air}px;
      --text: ${body.fontSize}px;
      --gutter: ${layout.gutter}px;
      --rail: ${layout.rail}px;
    }
  `;
  const allStyles = [
    paletteCss(brand.colorHex),
    measures,
    BASE_STYLES,
    layout.styles,
    body.styles,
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
      <body class="${bleedsOn(engine, layout) && "bleeds"}">
        ${layout.masthead(masthead)}
        <main>${body.content}</main>
      </body>
    </html>`.markup;
}
