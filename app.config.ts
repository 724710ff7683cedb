import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Orçamento Falado",
  slug: "pdf-quote-generator",
  version,
  scheme: "orcamento",
  userInterfaceStyle: "automatic",
  web: { output: "single", lang: "pt-BR" },
};

export default config;
