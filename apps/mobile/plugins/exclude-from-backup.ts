import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_ENDS = /return super\.application\(application, didFinishLaunchingWithOptions/;

// The flag belongs to the folder and is lost with it, so it is set again at every launch.
const swift = (folder: string): string => `    do {
      let files = FileManager.default
      var folder = try files
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("${folder}", isDirectory: true)
      try files.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try folder.setResourceValues(values)
    } catch {
      NSLog("Could not exclude ${folder} from backup: %@", error.localizedDescription)
    }`;

/**
 * Keeps a folder of the app's Documents out of iCloud backups, which expo-file-system cannot do.
 * Prebuild fails if the app delegate has no place for the code.
 */
const excludeFromBackup: ConfigPlugin<{ folder: string }> = (config, { folder }) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: swift(folder),
      tag: 'exclude-from-backup',
      anchor: LAUNCH_ENDS,
      offset: 0,
      comment: '    //',
    }).contents;
    return delegate;
  });

export default excludeFromBackup;
