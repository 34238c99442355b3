// What can be checked of the native projects without Gradle or Xcode.
import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {APP, reactNative, ROOT} from './workspace.js';

const MAIN = 'android/app/src/main';
const inApp = (...parts) => path.resolve(APP, ...parts);
const read = file => readFileSync(inApp(file), 'utf8');
const found = (text, pattern) => {
  const matches = [...text.matchAll(pattern)].map(match => match[1]);
  assert(matches.length > 0, `Nothing matches ${pattern}.`);
  return matches;
};
const filesUnder = folder => readdirSync(folder, {recursive: true}).map(file => path.join(folder, file));

const {name} = JSON.parse(read('app.json'));
const packageOf = library => JSON.parse(read(path.join(ROOT, 'node_modules', library, 'package.json')));

/** Every library with native code is linked on both phones, but for Sentry, and its permissions are accounted for. */
export async function checkAutolinking() {
  const {dependencies} = JSON.parse(await reactNative('config'));
  const native = Object.keys(JSON.parse(read('package.json')).dependencies).filter(library =>
    readdirSync(path.join(ROOT, 'node_modules', library)).some(file => file.endsWith('.podspec')),
  );
  const linked = Object.values(dependencies).filter(({platforms}) => platforms.android && platforms.ios);
  assert.deepEqual(
    native.filter(library => !linked.some(({name}) => name === library)),
    ['@sentry/react-native', 'react-native'],
  );

  const manifest = read(`${MAIN}/AndroidManifest.xml`);
  for (const {name: library, platforms} of linked) {
    const own = path.join(platforms.android.sourceDir, 'src/main/AndroidManifest.xml');
    for (const [permission] of (existsSync(own) ? read(own) : '').matchAll(/"android\.permission\.\w+"/g)) {
      assert(manifest.includes(permission), `${library} adds ${permission}. Keep or remove it in AndroidManifest.xml.`);
    }
  }
  return linked.map(({name}) => name);
}

export async function checkCodegen(libraries, out) {
  await reactNative('codegen', '--platform', 'all', '--outputPath', out);
  const specs = libraries.flatMap(library => packageOf(library).codegenConfig?.name ?? []);
  for (const folder of ['android', 'build/generated/ios']) {
    const generated = filesUnder(path.join(out, folder));
    const lacking = specs.filter(spec => !generated.some(file => file.includes(spec)));
    assert.deepEqual(lacking, [], `Codegen wrote nothing in ${folder} for ${lacking}.`);
  }
}

function androidPaths() {
  const gradle = ['settings.gradle', 'build.gradle', 'app/build.gradle'].flatMap(file =>
    found(read(`android/${file}`), /["']((?:\$rootDir\/)?\.\.\/[^"']+)["']/g).map(named =>
      named.startsWith('$rootDir')
        ? inApp(named.replace('$rootDir', 'android').replace('%OS-BIN%', 'linux64-bin'))
        : inApp('android', path.dirname(file), named),
    ),
  );
  const [namespace] = found(read('android/app/build.gradle'), /namespace "(.+)"/g);
  const classes = found(read(`${MAIN}/AndroidManifest.xml`), /android:name="\.(\w+)"/g).map(type =>
    inApp(MAIN, 'java', ...namespace.split('.'), `${type}.kt`),
  );
  return [...gradle, ...classes];
}

function iosPaths() {
  const project = read(`ios/${name}.xcodeproj/project.pbxproj`);
  const icons = `ios/${name}/Images.xcassets/AppIcon.appiconset`;
  const fonts = path.join(ROOT, 'node_modules/@react-native-vector-icons/material-icons/fonts');
  return [
    ...found(project, new RegExp(`= (${name}/[^;]+);`, 'g')).map(file => inApp('ios', file)),
    ...found(read(`${icons}/Contents.json`), /"filename": "(.+?)"/g).map(file => inApp(icons, file)),
    ...found(read(`ios/${name}/Info.plist`), /<string>(.+\.ttf)</g).map(file => path.join(fonts, file)),
  ];
}

function missingResources() {
  const files = filesUnder(inApp(MAIN, 'res')).filter(file => file.endsWith('.xml'));
  const xml = [`${MAIN}/AndroidManifest.xml`, ...files].map(read).join('');
  const defined = [
    ...files.map(file => `${path.basename(path.dirname(file)).split('-')[0]}/${path.basename(file, '.xml')}`),
    ...[...xml.matchAll(/<(\w+) name="(\w+)"/g)].map(([, type, id]) => `${type}/${id}`),
  ];
  const notificationIcon = found(read('src/services/device/push.ts'), /smallIcon: '(\w+)'/g);
  // AppCompat supplies those whose names start with abc_.
  return [...found(xml, /[">]@(\w+\/(?!abc_)\w+)/g), `drawable/${notificationIcon}`].filter(
    id => !defined.includes(id),
  );
}

export function checkNamedPaths() {
  const missing = [...[...androidPaths(), ...iosPaths()].filter(file => !existsSync(file)), ...missingResources()];
  assert(missing.length === 0, `The native projects name what does not exist:\n${missing.join('\n')}`);

  const activity = androidPaths().find(file => file.endsWith('MainActivity.kt'));
  for (const file of [activity, `ios/${name}/SceneDelegate.swift`]) {
    assert(read(file).includes(`"${name}"`), `${file} does not start ${name}.`);
  }
}

const LINK_SCHEME = 'returnvisits';

/** Each of these builds without a word when it is wrong, and fails only on a phone. */
export function checkDeclarations() {
  const info = plist.parse(read(`ios/${name}/Info.plist`));
  const project = read(`ios/${name}.xcodeproj/project.pbxproj`);
  const manifest = read(`${MAIN}/AndroidManifest.xml`);

  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  assert.match(read(`ios/${name}/${delegate}.swift`), new RegExp(`class ${delegate}:.*UIWindowSceneDelegate`));
  assert(project.includes(`/* ${delegate}.swift in Sources */,`), `Xcode does not compile ${delegate}.swift.`);

  assert.match(manifest, /android:supportsRtl="true"/);

  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [LINK_SCHEME]);
  assert.deepEqual(found(manifest, /android:scheme="(.+?)"/g), [LINK_SCHEME]);

  assert(info.NSLocalNetworkUsageDescription, 'iOS needs a reason to reach a server at home.');
  assert.equal(info.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);

  assert(info.NSPhotoLibraryUsageDescription, 'react-native-share links Photos, so the App Store wants a reason.');
  assert(info.NSLocationAlwaysAndWhenInUseUsageDescription, 'The geolocation library links the "always" request.');
  assert(!info.NSLocationAlwaysUsageDescription, 'With this key, that library would make the "always" request.');

  assert.deepEqual(info.UIBackgroundModes, ['fetch']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ['com.transistorsoft.fetch']);
  assert.match(manifest, /RECEIVE_BOOT_COMPLETED" \/>/);
}
