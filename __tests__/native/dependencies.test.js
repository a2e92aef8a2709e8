import fs from 'node:fs';
import path from 'node:path';

const CROP_PICKER_ANDROID =
  'node_modules/react-native-image-crop-picker/android/src/main/java/com/reactnative/ivpusic/imagepicker';
const CROP_PICKER_IOS = 'node_modules/react-native-image-crop-picker/ios/src';
const WEB_VIEW_ANDROID =
  'node_modules/react-native-webview/android/src/main/java/com/reactnativecommunity/webview';

function readText(filePath) {
  return fs.readFileSync(path.join(__dirname, '../..', filePath), 'utf8');
}

describe('the installed react-native-webview', () => {
  test('denies camera and microphone requests before any grant on Android', () => {
    const source = readText(`${WEB_VIEW_ANDROID}/RNCWebChromeClient.java`);

    const [codeBeforeGrant] = source.match(
      /void onPermissionRequest\(.*?request\.grant\(/s,
    );

    expect(codeBeforeGrant).toMatch(
      /VIDEO_CAPTURE\)\s+\|\| .*AUDIO_CAPTURE\)\) \{\s+request\.deny\(\);\s+return;/,
    );
  });
});

test('the installed react-native-webview delivers messages from a detached Android view', () => {
  const source = readText(`${WEB_VIEW_ANDROID}/RNCWebView.java`);

  expect(source).not.toMatch(/webView\.post\(/i);
});

test('the installed clipboard library reads an Android image clip as empty text', () => {
  const source = readText(
    'node_modules/@react-native-clipboard/clipboard/android/src/main/java/com/reactnativecommunity/clipboard/ClipboardModule.java',
  );

  expect(source).toContain('text == null ? ""');
});

describe('the installed react-native-image-crop-picker', () => {
  test.each([
    [
      'Android',
      `${CROP_PICKER_ANDROID}/ImageCropPicker.java`,
      'compression.resize(',
    ],
    ['iOS', `${CROP_PICKER_IOS}/ImageCropPicker.mm`, 'resizedImageToFitInSize'],
  ])(
    'does not resize a crop to width and height on %s',
    (_, filePath, call) => {
      expect(readText(filePath)).not.toContain(call);
    },
  );

  test.each([
    ['Android', `${CROP_PICKER_ANDROID}/Compression.java`],
    ['iOS', `${CROP_PICKER_IOS}/Compression.m`],
  ])('reads compressImageMaxBytes on %s', (_, filePath) => {
    expect(readText(filePath)).toContain('"compressImageMaxBytes"');
  });
});

test("Gradle enforces React Native's OkHttp version", () => {
  const [, version] = readText(
    'node_modules/react-native/gradle/libs.versions.toml',
  ).match(/^okhttp = "(.+)"/m);

  expect(readText('android/app/build.gradle')).toContain(
    `enforcedPlatform("com.squareup.okhttp3:okhttp-bom:${version}")`,
  );
});

describe('the lock file', () => {
  const {packages} = JSON.parse(readText('package-lock.json'));
  const packagePaths = Object.keys(packages);

  test('has one copy of react-native-worklets', () => {
    expect(
      packagePaths.filter(key => key.endsWith('/react-native-worklets')),
    ).toEqual(['node_modules/react-native-worklets']);
  });

  test('has no registry URL', () => {
    expect(packagePaths.filter(key => packages[key].resolved)).toEqual([]);
  });
});
