const MAX_NAME_LENGTH = 40;

/** "Orcamento-0042-Joao-Conceicao.pdf": plain ASCII, which every app and file system keeps. */
export function pdfFileName(kind: string, number: string, person: string): string {
  const words = `${kind} ${number} ${person.slice(0, MAX_NAME_LENGTH)}`
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .match(/[A-Za-z0-9]+/g);
  return `${words?.join("-")}.pdf`;
}
