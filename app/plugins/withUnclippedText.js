// Two defaults of Android's text view that cut Arabic, and that no React Native prop reaches.
const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const TEXT_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };
const TEXT_VALUES = {
  // From Android 15 lines are broken by ink, but React Native measures them by advance, so the
  // last word can move to a line that has no room.
  'android:useBoundsForWidth': 'false',
  // A text view clips at its padding, plus its shadow's radius. An unseen shadow lets marks
  // overhang into the padding. A colour of zero would be taken for no shadow.
  'android:shadowColor': '#00FFFFFF',
  'android:shadowRadius': '48',
};

module.exports = (config) =>
  withAndroidStyles(config, (android) => {
    const assign = (parent, name, value) =>
      assignStylesValue(android.modResults, { add: true, parent, name, value });
    assign(getAppThemeGroup(), 'android:textViewStyle', `@style/${TEXT_STYLE.name}`);
    for (const [name, value] of Object.entries(TEXT_VALUES)) assign(TEXT_STYLE, name, value);
    return android;
  });
