const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUSION_SWIFT = `    do {
      var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents failed: %@", error.localizedDescription)
    }`;

/** At each launch, excludes Documents, which holds the database and the archive, from iOS backups. */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, insertExclusion);
};

/** mergeContents throws when the anchor is missing, so a changed template fails the build. */
function insertExclusion(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    tag: "bedplate-backup-exclusion",
    src: config.modResults.contents,
    newSrc: EXCLUSION_SWIFT,
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: "//",
  }).contents;
  return config;
}
