import { html } from "../../shared/document/html";

const icon = (path: string) =>
  html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${path}" /></svg>`;

const RING = "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20z";

export const ICONS = {
  done: icon(`${RING}M8 12.5l3 3 5-6.5`),
  refused: icon(`${RING}M9 9l6 6M15 9l-6 6`),
  clock: icon(`${RING}M12 7v5l3 2`),
  info: icon(`${RING}M12 11v5M12 8v.01`),
  copy: icon("M9 9h12v12H9zM5 15H3V3h12v2"),
  chat: icon("M3 21l1.5-5A9 9 0 1 1 8 19.5z"),
};
