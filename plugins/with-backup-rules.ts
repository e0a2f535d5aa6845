import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';
import { join } from 'node:path';

/**
 * ARTICLE_DIRECTORY and IMAGE_DIRECTORY of src/stores, whose files can be downloaded again. Android
 * stops backing up an app with more than 25 MB, bookmarks included.
 */
const EXCLUDED_DIRECTORIES = ['articles', 'images'];

/** Android 11 and earlier read backup_rules.xml; later versions read data_extraction_rules.xml. */
const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      const rules = {
        exclude: EXCLUDED_DIRECTORIES.map((path) => ({ $: { domain: 'file', path } })),
      };
      await XML.writeXMLAsync({
        path: join(outputDirectory, 'backup_rules.xml'),
        xml: { 'full-backup-content': rules },
      });
      await XML.writeXMLAsync({
        path: join(outputDirectory, 'data_extraction_rules.xml'),
        xml: { 'data-extraction-rules': { 'cloud-backup': rules } },
      });
      return modConfig;
    },
  ]);

const withAndroidRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });

/** iOS has no rule file, and expo-file-system cannot set this attribute of a directory. */
const SWIFT_EXCLUSION = `    for name in ${JSON.stringify(EXCLUDED_DIRECTORIES)} {
      var directory = URL.documentsDirectory.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
      try? directory.setResourceValues(values)
    }`;

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-rules',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_EXCLUSION,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

/** Keeps the offline cache out of Google and iCloud backups. */
const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidRuleFiles, withAndroidRuleReferences, withIosExclusion]);

export default withBackupRules;
