// track-player has no config plugin. Its own manifest covers Android; iOS needs this mode.
const { withInfoPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withInfoPlist(config, (ios) => {
    const modes = ios.modResults.UIBackgroundModes ?? [];
    ios.modResults.UIBackgroundModes = [...new Set([...modes, 'audio'])];
    return ios;
  });
