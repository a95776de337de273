import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const BUNDLE_DIRECTORIES = {
  web: 'dist/_expo/static/js/web',
  ios: 'build/native/_expo/static/js/ios',
  android: 'build/native/_expo/static/js/android',
};

/** In a browser, a bundled file is read by URL. The screen tour checks that the URL is the app's own. */
const ASSET_READER = '/device/speaker/index.web.ts';

/** Lists the modules in a bundle, from its source maps, as paths from the project root. */
function listModules(directory) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

for (const [platform, directory] of Object.entries(BUNDLE_DIRECTORIES)) {
  test.describe(`the ${platform} bundle`, () => {
    test('holds nothing from dev/, test/ or bench/, and no pitch library', () => {
      const modules = listModules(directory);
      expect(modules).toContain('/App.tsx');
      expect(modules.filter((path) => /^\/(dev|test|bench|node_modules\/pitchy)\//.test(path))).toEqual([]);
    });

    test('holds one icon font', () => {
      const fonts = listModules(directory).filter((path) => path.endsWith('.ttf'));
      expect(fonts.map((path) => basename(path))).toEqual(['Ionicons.ttf']);
    });

    test('has no network call in the app’s own modules', () => {
      const ownModules = listModules(directory).filter(
        (path) => /^\/(?!node_modules).*\.tsx?$/.test(path) && path !== ASSET_READER,
      );
      const networkPattern = /\b(fetch\(|XMLHttpRequest|WebSocket|sendBeacon|https?:\/\/)/;
      expect(ownModules.filter((path) => networkPattern.test(readFileSync(`.${path}`, 'utf8')))).toEqual([]);
    });
  });
}
