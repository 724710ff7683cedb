export const PNG_DATA_URI = "data:image/png;base64,";

// A hash here is the SHA-256, in hex, of the image's data URI: text, which every phone can hash.
export const logoPath = (hash: string) => `/media/logo/${hash}`;

/** Where the provider's signatures on a quote's receipt are uploaded, and kept. */
export const receiptSignatureFolder = (quoteId: string) => `/media/signature/${quoteId}`;
export const receiptSignaturePath = (quoteId: string, hash: string) =>
  `${receiptSignatureFolder(quoteId)}/${hash}`;

/** The client's signature, which arrives with the approval and cannot be uploaded. */
export const approvalPath = (quoteId: string) => `/media/approval/${quoteId}`;
