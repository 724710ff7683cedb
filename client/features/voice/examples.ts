import { fold } from "@shared/text/fold";

export const AMENDMENT_EXAMPLE =
  "Mais um disjuntor de 40 reais, muda a tomada pra 35, tira o chuveiro";

const GENERAL = "Cliente João, troca de tomada, três unidades, trinta reais cada, pagamento no Pix";

// Dictation is always in Portuguese, so these are not translated.
const BY_TRADE: [stems: RegExp, sentence: string][] = [
  [
    /pint/,
    "Pra dona Marta, pintura de parede, 40 metros quadrados a 22 reais, duas latas de tinta a 180 cada",
  ],
  [
    /pedreir|obra|constru|azulej/,
    "Pro seu Carlos, assentar piso, 30 metros quadrados a 45 reais, dez sacos de argamassa a 28 cada",
  ],
  [
    /mecanic|oficina|funil/,
    "Cliente Rogério, troca de óleo 50 reais, quatro litros de óleo a 42 cada, pagamento no cartão",
  ],
  [
    /encan|hidraul/,
    "Pra dona Célia, consertar vazamento da pia 150 reais, um sifão 35 reais, garantia de 90 dias",
  ],
  [
    /marcen|carpint|montad/,
    "Cliente Paula, montagem de guarda-roupa 220 reais, quatro dobradiças a 12 cada",
  ],
  [
    /gess|drywall/,
    "Pro seu Nélson, forro de gesso, 18 metros quadrados a 70 reais, metade na entrada",
  ],
  [/chaveir/, "Cliente Bruno, troca de fechadura 120 reais, três cópias de chave a 15 cada"],
  [/diarist|faxin|limpeza/, "Pra dona Lúcia, faxina, duas diárias a 180 reais, pagamento no Pix"],
];

export function exampleFor(profession: string): string {
  return BY_TRADE.find(([stems]) => stems.test(fold(profession)))?.[1] ?? GENERAL;
}
