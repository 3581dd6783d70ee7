// Keeps downloaded audio out of iOS's backups, for which expo-file-system has no call.
const { withAppDelegate } = require('expo/config-plugins');

const END_OF_LAUNCH = /^ *return super\.application\(application, didFinishLaunchingWithOptions:/m;

// The folder is the one that src/device/files/diskFiles.ts keeps downloads in.
const EXCLUDE_FOLDER = `    var downloads = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("downloads", isDirectory: true)
    try? FileManager.default.createDirectory(at: downloads, withIntermediateDirectories: true)
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? downloads.setResourceValues(backupValues)

`;

function excludeAtLaunch(appDelegate) {
  if (appDelegate.includes(EXCLUDE_FOLDER)) return appDelegate;
  if (!END_OF_LAUNCH.test(appDelegate)) {
    throw new Error('AppDelegate.swift has changed: downloads cannot be kept out of backups.');
  }
  return appDelegate.replace(END_OF_LAUNCH, (line) => EXCLUDE_FOLDER + line);
}

module.exports = (config) =>
  withAppDelegate(config, (ios) => {
    ios.modResults.contents = excludeAtLaunch(ios.modResults.contents);
    return ios;
  });
