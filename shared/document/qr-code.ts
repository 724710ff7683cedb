import { create } from "qrcode";

import { html } from "./html";
import { remember } from "./remember";

const QUIET_ZONE = 4;

/** A vector QR code with its quiet zone, as one path of horizontal runs. */
export const qrCode = remember(500, (payload) => {
  // Scoring all eight masks takes ten times as long, and readers accept any of them.
  const { size, data } = create(payload, { errorCorrectionLevel: "M", maskPattern: 2 }).modules;
  let runs = "";
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const start = x;
      while (x < size && data[y * size + x]) x++;
      if (x > start) runs += `M${start} ${y}h${x - start}v1H${start}z`;
    }
  }
  const [corner, side] = [-QUIET_ZONE, size + 2 * QUIET_ZONE];
  return html`<svg
    class="qr"
    role="img"
    aria-label="QR Code Pix"
    viewBox="${corner} ${corner} ${side} ${side}"
    shape-rendering="crispEdges"
  >
    <rect x="${corner}" y="${corner}" width="${side}" height="${side}" fill="#fff" />
    <path d="${runs}" />
  </svg>`;
});
