import { checkAndroidReferences } from '../../../dev/checks/native/checkAndroidReferences';
import {
  checkStoreResponseKeys,
  checkWidgetDocumentKeys,
  checkWidgetDocumentValues,
} from '../../../dev/checks/native/checkJsonKeys';
import { checkModules } from '../../../dev/checks/native/checkModules';
import { checkSharedValues } from '../../../dev/checks/native/checkSharedValues';
import { checkXcodeProject } from '../../../dev/checks/native/checkXcodeProject';
import { readProjectFiles } from '../../../dev/checks/native/projectFiles';

const ANDROID_MAIN = 'android/app/src/main';
const projectFiles = readProjectFiles();

function findPath(fileName) {
  return [...projectFiles.keys()].find(path => `/${path}`.endsWith(`/${fileName}`));
}

function editFile(fileName, oldText, newText) {
  const path = findPath(fileName);
  return new Map(projectFiles).set(path, projectFiles.get(path).replace(oldText, newText));
}

function addFile(path) {
  return new Map(projectFiles).set(path, '');
}

function removeFile(fileName) {
  const files = new Map(projectFiles);
  files.delete(findPath(fileName));
  return files;
}

describe('JSON keys', () => {
  test('a key added in TypeScript is reported for both platforms', () => {
    const files = editFile('widgetDocument.ts', '  footer: string;', '  footer: string;\n  note: string;');

    expect(checkWidgetDocumentKeys(files)).toEqual([
      'WidgetDocument.swift lacks WidgetContent.note',
      'WidgetDocument.kt lacks WidgetContent.note',
    ]);
  });

  test('a key misspelt in Kotlin is reported', () => {
    expect(checkWidgetDocumentKeys(editFile('WidgetDocument.kt', '"staleAt"', '"stale_at"'))).toEqual([
      'WidgetDocument.kt lacks WidgetContent.staleAt',
      'WidgetDocument.kt has unexpected WidgetContent.stale_at',
    ]);
  });

  test('a nullable key that Swift requires is reported', () => {
    const files = editFile('WidgetDocument.swift', 'WidgetMessage?', 'WidgetMessage');

    expect(checkWidgetDocumentKeys(files)).toContain('WidgetDocument.swift lacks WidgetSnapshot.message?');
  });

  test.each(['WidgetDocument.swift lacks line, bar, area', 'WidgetDocument.kt lacks LINE, BAR, AREA'])(
    'a chart kind added in TypeScript is reported as "%s"',
    problem => {
      const files = editFile('widgetDocument.ts', "'line' | 'bar'", "'line' | 'bar' | 'area'");

      expect(checkWidgetDocumentValues(files)).toContain(problem);
    },
  );

  test.each(['StoreResponses.swift', 'StoreResponses.kt'])('a key misspelt in %s is reported', fileName => {
    const files = editFile(fileName, 'isRevoked', 'revoked');

    expect(checkStoreResponseKeys(files)).toContain(`${fileName} lacks StoreSubscription.isRevoked`);
  });
});

describe('module methods', () => {
  /** Checks WidgetStore against codegen output that has only `requestPin`. */
  function checkRequestPin(files) {
    const generatedFiles = new Map([
      [
        'NativeWidgetStoreSpec.java',
        'abstract void requestPin(String widgetId, String size, Promise promise);',
      ],
      [
        'RowlightSpecs/RowlightSpecs.h',
        `@protocol NativeWidgetStoreSpec <RCTTurboModule>
- (void)requestPin:(NSString *)widgetId size:(NSString *)size
           resolve:(RCTPromiseResolveBlock)resolve reject:(RCTPromiseRejectBlock)reject;
@end`,
      ],
    ]);
    const widgetFiles = new Map([...files].filter(([path]) => !path.includes('StoreBilling')));
    return checkModules(widgetFiles, generatedFiles).filter(problem => !problem.includes('unexpected'));
  }

  test('a Kotlin parameter of the wrong type is reported', () => {
    expect(checkRequestPin(editFile('WidgetStoreModule.kt', 'size: String', 'size: Double'))).toEqual([
      'WidgetStoreModule.kt lacks requestPin(String widgetId, String size, Promise promise)',
    ]);
  });

  test('an unregistered Kotlin module is reported', () => {
    const files = editFile('RowlightPackage.kt', 'WidgetStoreModule(reactContext)', 'null');

    expect(checkRequestPin(files)).toEqual(['RowlightPackage.kt does not register WidgetStore']);
  });

  test('a renamed Objective-C method is reported', () => {
    expect(checkRequestPin(editFile('WidgetStoreModule.mm', '(void)requestPin', '(void)pin'))).toEqual([
      expect.stringContaining('WidgetStoreModule.mm lacks requestPin:(NSString *)widgetId'),
    ]);
  });

  test('a Swift selector that differs is reported', () => {
    expect(checkRequestPin(editFile('WidgetStoreService.swift', 'requestPin:size:', 'requestPin:'))).toEqual([
      'WidgetStoreService.swift lacks requestPin:size:resolve:reject:',
    ]);
  });
});

describe('Android references', () => {
  test('a missing resource is reported in Kotlin', () => {
    expect(checkAndroidReferences(removeFile('widget_icon_locked.xml'))).toEqual([
      `${ANDROID_MAIN}/java/app/rowlight/widgets/WidgetTheme.kt refers to missing resource drawable/widget_icon_locked`,
    ]);
  });

  test('a missing resource is reported in XML', () => {
    expect(checkAndroidReferences(editFile('strings.xml', 'app_name', 'name'))).toEqual([
      `${ANDROID_MAIN}/AndroidManifest.xml refers to missing resource string/app_name`,
    ]);
  });

  test('a colour that exists only in dark mode is reported', () => {
    expect(checkAndroidReferences(editFile('values/colors.xml', '"violet"', '"purple"'))).toEqual([
      `${ANDROID_MAIN}/java/app/rowlight/widgets/WidgetTheme.kt refers to missing resource color/violet`,
    ]);
  });

  test('a manifest entry without a class is reported', () => {
    expect(checkAndroidReferences(removeFile('WidgetPinReceiver.kt'))).toEqual([
      `${ANDROID_MAIN}/AndroidManifest.xml refers to missing class app.rowlight.widgets.WidgetPinReceiver`,
    ]);
  });

  test('a view that a widget cannot inflate is reported', () => {
    expect(checkAndroidReferences(editFile('widget_message.xml', '<FrameLayout', '<Space'))).toEqual([
      `${ANDROID_MAIN}/res/layout/widget_message.xml uses Space, which RemoteViews does not support`,
    ]);
  });
});

describe('Xcode project', () => {
  test('a dangling id is reported', () => {
    const files = editFile('project.pbxproj', /targetProxy = \w+/, 'targetProxy = ABCDEFABCDEFABCDEFABCDEF');

    expect(checkXcodeProject(files)).toContain('Id ABCDEFABCDEFABCDEFABCDEF is dangling');
  });

  test('an unlisted shared source file is reported for both targets', () => {
    expect(checkXcodeProject(addFile('ios/Shared/Extra.swift'))).toEqual([
      'Target Rowlight lacks ios/Shared/Extra.swift',
      'Target RowlightWidgets lacks ios/Shared/Extra.swift',
    ]);
  });

  test('a listed file that does not exist is reported', () => {
    expect(checkXcodeProject(removeFile('RowlightWidgets/PrivacyInfo.xcprivacy'))).toEqual([
      'project.pbxproj refers to missing file ios/RowlightWidgets/PrivacyInfo.xcprivacy',
    ]);
  });

  test('an unregistered font is reported', () => {
    expect(checkXcodeProject(addFile('src/assets/fonts/Poppins-Bold.ttf'))).toEqual([
      'Target Rowlight lacks Poppins-Bold.ttf',
      'ios/Rowlight/Info.plist lacks Poppins-Bold.ttf',
    ]);
  });
});

describe('shared values', () => {
  test('an App Group that differs between the targets is reported', () => {
    const files = editFile('RowlightWidgets.entitlements', 'group.app.rowlight', 'group.other');

    expect(checkSharedValues(files)).toEqual([
      'RowlightWidgets.entitlements has group.other, expected group.app.rowlight',
    ]);
  });

  test('a widget colour that differs from the theme is reported', () => {
    expect(checkSharedValues(editFile('WidgetTheme.swift', '0x1D63C4', '0x0000FF'))).toEqual([
      'WidgetTheme.swift has 0000FF, expected 1D63C4',
    ]);
  });

  test('a value that is absent is reported', () => {
    expect(checkSharedValues(editFile('AndroidManifest.xml', 'android:scheme', 'android:host'))).toEqual([
      'AndroidManifest.xml has no match for /android:scheme="(.+)"/g',
    ]);
  });
});
