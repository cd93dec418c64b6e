// The manifest that Metro serves to a development build. The native project is the root one.
module.exports = {
  name: "Saltbush",
  slug: "saltbush",
  scheme: "saltbush",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  extra: { MAPBOX_ACCESS_TOKEN: process.env.MAPBOX_ACCESS_TOKEN },
};
