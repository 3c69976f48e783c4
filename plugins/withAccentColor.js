const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require("expo/config-plugins");

const { Colors, Styles } = AndroidConfig;

function createColorMod(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: "accent", value }),
  });
}

function assignThemeAccent(config) {
  const item = { add: true, parent: Styles.getAppThemeGroup(), name: "colorAccent", value: "@color/accent" };
  return { ...config, modResults: Styles.assignStylesValue(config.modResults, item) };
}

/** Replaces AppCompat's default teal in Android's date and time dialogs and text selection handles. */
module.exports = function withAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, assignThemeAccent],
  ]);
};
