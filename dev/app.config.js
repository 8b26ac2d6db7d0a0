const { expo } = require("../app.json");

// This second Expo root has no native project, so it takes no field that holds a path.
const { name, slug, version, scheme, userInterfaceStyle } = expo;

module.exports = { name, slug, version, scheme, userInterfaceStyle };
