/** The words for each number below a thousand that has a word of its own. */
export const CARDINALS: Record<number, string> = {
  0: "zero",
  1: "um uma hum",
  2: "dois duas",
  3: "três",
  4: "quatro",
  5: "cinco",
  6: "seis",
  7: "sete",
  8: "oito",
  9: "nove",
  10: "dez",
  11: "onze",
  12: "doze",
  13: "treze",
  14: "catorze quatorze",
  15: "quinze",
  16: "dezesseis dezasseis",
  17: "dezessete dezassete",
  18: "dezoito",
  19: "dezenove dezanove",
  20: "vinte vintão",
  30: "trinta trintão",
  40: "quarenta quarentão",
  50: "cinquenta cincoenta cinquentão cinquentinha",
  60: "sessenta",
  70: "setenta",
  80: "oitenta",
  90: "noventa",
  100: "cem cento cenzão cenzinho",
  200: "duzentos duzentas duzentão",
  300: "trezentos trezentas trezentão",
  400: "quatrocentos quatrocentas",
  500: "quinhentos quinhentas quinhentão",
  600: "seiscentos seiscentas",
  700: "setecentos setecentas",
  800: "oitocentos oitocentas",
  900: "novecentos novecentas",
};

export const SCALES: Record<number, string> = {
  1_000: "mil k milão",
  1_000_000: "milhão milhões",
};

/** Nouns that multiply a count: "duas dúzias". */
export const COLLECTIVES: Record<number, string> = {
  10: "dezena dezenas",
  12: "dúzia dúzias dz",
  100: "centena centenas cento centos",
};

/** The denominators of pipe and bar sizes: "três quartos". */
export const DENOMINATORS: Record<number, string> = {
  3: "terço",
  4: "quarto quartos",
  8: "oitavo oitavos",
};

export const CURRENCY_SIGNS = "r$ $ brl rs";
export const CURRENCY_WORDS = "reais real reis conto contos pila pilas mango mangos prata pratas";

/** Slang for a thousand after a small number ("três pau"), and for reais after a large one. */
export const THOUSAND_SLANG = "pau paus barão barões";
