const { copyFileSync, mkdirSync } = require("node:fs");
const { join } = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Notifee has no config plugin, and without a one-colour icon Android shows a blank shape. */
module.exports = (config, { icon }) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const folder = join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi");
      mkdirSync(folder, { recursive: true });
      copyFileSync(join(projectRoot, icon), join(folder, "notification_icon.png"));
      return mod;
    },
  ]);
