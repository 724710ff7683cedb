import * as part from "../blocks/masthead";
import { fontFace } from "../fonts/font-face";
import { css, html } from "../html";
import type { Layout } from "./layout";

/** A letterhead: serif headings, a double rule, ruled lines and one bar of colour. */
export const classic: Layout = {
  gutter: 52,
  rail: 0,
  bleeds: false,
  mastheadExtent: (head) => ({
    height: (head.logo?.shape === "wide" ? 215 : 168) + part.extraHeight(head, 440),
    gaps: 4,
  }),
  groupHeading: { height: 47, gaps: 3 },
  masthead: (head) =>
    html`<header>
      <div class="letterhead">
        <div class="brand ${head.logo?.shape}">
          ${part.mark(head)}
          <div>${part.businessName(head)}${part.businessDetails(head)}</div>
        </div>
        <div class="heading">
          <h1>${head.title}</h1>
          <p class="number">${head.label}</p>
          ${part.stamp(head)}
        </div>
      </div>
      <div class="parties">${part.party(head)}${part.facts(head)}</div>
    </header>`,
  styles: css`
    ${fontFace("Display", 400, "newsreader")}${fontFace("Display", 400, "newsreaderItalic", "italic")}
    body {
      --name-size: 27px;
    }
    h1,
    .business-name,
    .monogram,
    .party-name,
    .group-heading h2,
    .total-amount,
    .in-words,
    .pix h2 {
      font-family: Display, Georgia, "Noto Serif", serif;
      font-weight: 400;
    }
    .letterhead {
      display: flex;
      align-items: center;
      gap: 28px;
      padding-bottom: calc(var(--air) * 2 + 6px);
      border-bottom: 3px solid var(--fill);
    }
    .monogram {
      padding-top: 3px;
      border-radius: 50%;
      font-size: 29px;
      color: var(--onFill);
      background: var(--fill);
    }
    .business-details span + span::before {
      content: "·";
      margin: 0 6px;
    }
    .heading {
      flex: none;
      text-align: right;
    }
    h1 {
      font-size: 36px;
      line-height: 38px;
      font-style: italic;
      color: var(--accent);
    }
    .number {
      font-size: 15px;
      font-weight: 600;
    }
    .stamp {
      margin-top: 6px;
    }
    .parties {
      margin-top: 2px;
      padding: calc(var(--air) * 2 + 4px) 0 4px;
      border-top: 1px solid var(--fill);
    }
    .party-name {
      font-size: 22px;
      line-height: 24px;
      padding-top: 2px;
    }
    .party-name.long {
      font-size: 18px;
    }
    .party-name.very-long {
      font-size: 16px;
    }
    .fact {
      text-align: right;
    }
    .group-heading {
      padding: calc(var(--air) * 3) 0 3px;
      border-bottom: 1px solid var(--ink);
    }
    .group-heading h2 {
      font-size: 1.45em;
      line-height: 22px;
      color: var(--accent);
    }
    .line {
      border-bottom: 1px solid var(--rule);
    }
    .total {
      padding: 12px 20px;
      color: var(--onFill);
      background: var(--fill);
    }
    .total .label {
      color: inherit;
    }
    .in-words {
      font-size: 1.15em;
      line-height: 1.1;
      font-style: italic;
    }
    .total-amount {
      padding-top: 7px;
      font-size: 36px;
      line-height: 36px;
    }
    .term .label,
    .acceptance .label {
      color: var(--accent);
    }
    .pix {
      gap: 10px;
      padding: 2px 20px 2px 2px;
      border: 1px solid var(--rule);
    }
    .pix h2 {
      font-size: 21px;
      line-height: 24px;
      color: var(--accent);
    }
  `,
};
