import { reportViewOnceVisible } from "./report";

reportViewOnceVisible();
