// expo-notifications asks for push messages, but our reminders are scheduled on the phone.
const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(
    AndroidConfig.Permissions.withBlockedPermissions(config, [
      'com.google.android.c2dm.permission.RECEIVE',
    ]),
    (ios) => {
      delete ios.modResults['aps-environment'];
      return ios;
    },
  );
