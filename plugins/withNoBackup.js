const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-sqlite keeps the database in Documents/SQLite. The flag on a folder covers all that is in it,
// and is set at each launch because a restore or a file operation can clear it.
const SWIFT = `
    for name in ["Documents", "Documents/SQLite", "Library/Application Support"] {
      var folder = URL(fileURLWithPath: NSHomeDirectory()).appendingPathComponent(name)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`.slice(1);

/** Keeps the app's data out of iCloud backups. It throws if the template's AppDelegate changes. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-backup',
      src: project.modResults.contents,
      newSrc: SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return project;
  });
