const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** Some Android phones invert light apps in dark mode, and a gate cannot read an inverted code. */
module.exports = (config) =>
  withAndroidStyles(config, (styles) => ({
    ...styles,
    modResults: assignStylesValue(styles.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    }),
  }));
