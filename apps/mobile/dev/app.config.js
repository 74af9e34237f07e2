const { expo } = require("../app.json");

/** Points the production project's relative paths one directory up, and adds the browser preview. */
const rebased = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...rebased,
  name: "Rondel Dev",
  platforms: [...expo.platforms, "web"],
  web: { output: "single", favicon: "../assets/icon.png" },
};
