import { deviceLanguage } from "@/platform/locale";

import { en } from "./en";
import { pt } from "./pt";

export const t = { pt, en }[deviceLanguage()];
