import fs from 'node:fs';
import path from 'node:path';
import uniq from 'lodash-es/uniq';
import {displayName, name} from '../../app.json';
import {version} from '../../package.json';
import {DARK, LIGHT} from '../../src/theme/colors';

const GRADLE = 'android/app/build.gradle';
const KOTLIN = 'android/app/src/main/java/com/deckle/editor';
const RES = 'android/app/src/main/res';
const PLIST = 'ios/Deckle/Info.plist';
const XCODE = 'ios/Deckle.xcodeproj/project.pbxproj';

/** What a pattern's group matches in a file, sorted and without repeats. */
function found(file, pattern) {
  const matches = fs.readFileSync(file, 'utf8').matchAll(pattern);
  return uniq(Array.from(matches, ([, value]) => value)).sort();
}

test('both phones show the app’s name, and start the component of that name', () => {
  expect([
    ...found(`${RES}/values/strings.xml`, /"app_name">(.+)</g),
    ...found(PLIST, /DisplayName<\/key>\s+<string>(.+)</g),
    ...found(`${KOTLIN}/MainActivity.kt`, /ComponentName.* = "(.+)"/g),
    ...found('ios/Deckle/SceneDelegate.swift', /ModuleName: "(.+?)"/g),
  ]).toEqual([displayName, displayName, name, name]);
});

test('both phones have one id, one version and one build number', () => {
  expect(found(GRADLE, /applicationId "(.+)"/g)).toEqual(['com.deckle.editor']);
  expect(found(XCODE, /_IDENTIFIER = "?([\w.]+)/g)).toEqual([
    'com.deckle.editor',
  ]);
  expect(found(XCODE, /MARKETING_VERSION = (.+);/g)).toEqual([version]);
  expect(found(XCODE, /CURRENT_PROJECT_VERSION = (.+);/g)).toEqual(
    found(GRADLE, /versionCode (.+)/g),
  );
});

test('Xcode compiles every source file', () => {
  const sources = fs
    .readdirSync('ios/Deckle', {recursive: true})
    .filter(file => /\.(swift|m)$/.test(file))
    .map(file => path.basename(file));
  expect(found(XCODE, /(\S+) in Sources \*\/,/g)).toEqual(sources.sort());
});

test.each([
  [`${KOTLIN}/documents/DocumentsModule.kt`, /@ReactMethod\s+fun (\w+)/g],
  ['ios/Deckle/Documents/DeckleDocuments.swift', /@objc func (\w+)/g],
  ['ios/Deckle/Documents/DeckleDocumentsExports.m', /_METHOD\((\w+)/g],
])('%s has the methods that JavaScript calls', (file, method) => {
  expect(found(file, method)).toEqual(
    found('src/device/documents.js', /DeckleDocuments\.(\w+)/g),
  );
});

test.each([
  ['values', LIGHT],
  ['values-night', DARK],
])('`npm run icons` has put the theme’s colours in %s', (folder, theme) => {
  expect(
    found(`${RES}/${folder}/colors.xml`, /"(?:accent|ground)">(.+)</g),
  ).toEqual([theme.accent, theme.ground].sort());
});
