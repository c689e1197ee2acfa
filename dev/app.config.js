const { expo } = require("../app.json");

/** The app's own identity, plus the web platform for the browser preview. */
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, "web"],
  web: { output: "single", favicon: "../assets/icon.png" },
};
