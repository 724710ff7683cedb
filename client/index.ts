import { registerRootComponent } from "expo";

import { App } from "@/app/App";
import { syncInBackground } from "@/app/keep-in-touch";
import { defineBackgroundSync } from "@/platform/background";
import { startCrashReports } from "@/platform/crash-reports";
import { holdSplash } from "@/platform/splash";
import { registerWidget } from "@/platform/widget";

startCrashReports();
holdSplash();
defineBackgroundSync(syncInBackground);
registerWidget();
registerRootComponent(App);
