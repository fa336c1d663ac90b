import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const MARK = '// The release key, from ANDROID_KEYSTORE.';

/** Signs Android's release builds with this key. Gradle reads the passwords as it runs, so no file holds them. */
export const withReleaseKey: ConfigPlugin<string | undefined> = (config, keystore) => {
  if (!keystore) return config;
  return withAppBuildGradle(config, (project) => {
    if (!existsSync(keystore)) throw new Error(`ANDROID_KEYSTORE names no file: ${resolve(keystore)}`);
    const [generated = ''] = project.modResults.contents.split(MARK);
    project.modResults.contents = `${generated.trimEnd()}

${MARK}
android {
    signingConfigs {
        release {
            storeFile file('${resolve(keystore).replace(/[\\']/g, '\\$&')}')
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias System.getenv('ANDROID_KEY_ALIAS')
            keyPassword(System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD'))
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;
    return project;
  });
};
