import {
  storeProductSchema,
  storePurchaseSchema,
  storeSubscriptionSchema,
} from '../../../src/services/native/storeResponses';
import { compareLists, findCaptures } from './comparison';
import { getFile, type ProjectFiles } from './projectFiles';

// Keys are compared as "Type.key", followed by "?" if the value may be null or absent.

const STORE_SCHEMAS = {
  StoreProduct: storeProductSchema,
  StoreSubscription: storeSubscriptionSchema,
  StorePurchase: storePurchaseSchema,
};

/** `typePattern` captures a name and a body; `keyPattern` captures `key` and, if it applies, `optional`. */
function listKeys(source: string, typePattern: RegExp, keyPattern: RegExp): string[] {
  return [...source.matchAll(typePattern)].flatMap(([, typeName, body = '']) =>
    [...body.matchAll(keyPattern)].map(
      ({ groups }) => `${typeName}.${groups?.key}${groups?.optional ? '?' : ''}`,
    ),
  );
}

function listSwiftKeys(source: string): string[] {
  return listKeys(source, /^struct (\w+)(.*?)^}/gms, /^ {2}let (?<key>\w+): .*?(?<optional>\?)?$/gm);
}

function listSwiftCases(source: string): string[] {
  return findCaptures(source, /^ +case (\w.*)$/gm).flatMap(cases => cases.split(', '));
}

export function checkWidgetDocumentKeys(files: ProjectFiles): string[] {
  const expectedKeys = listKeys(
    getFile(files, 'widgetDocument.ts'),
    /^(?:export )?interface (\w+)(.*?)^}/gms,
    /^ {2}(?<key>\w+): .*?(?<optional> \| null)?;$/gm,
  );
  const kotlinKeys = listKeys(
    getFile(files, 'WidgetDocument.kt'),
    /^class (\w+)(.*?)^}/gms,
    /json\.(?:get|(?<optional>opt))\w+\("(?<key>\w+)"\)/g,
  );
  return [
    ...compareLists(
      'WidgetDocument.swift',
      expectedKeys,
      listSwiftKeys(getFile(files, 'WidgetDocument.swift')),
    ),
    ...compareLists('WidgetDocument.kt', expectedKeys, kotlinKeys),
  ];
}

/** An unknown enumeration value makes the whole document undecodable. */
export function checkWidgetDocumentValues(files: ProjectFiles): string[] {
  const unions = [
    ...findCaptures(getFile(files, 'types/chart.ts'), /type SeriesColor = (.*);/g),
    ...findCaptures(getFile(files, 'widgetDocument.ts'), /^ {2}\w+: ('.*');$/gm),
  ].map(union => findCaptures(union, /'(\w+)'/g).join(', '));
  const swiftEnums = findCaptures(getFile(files, 'WidgetDocument.swift'), /^ +case (.*)$/gm);
  const kotlinEnums = findCaptures(getFile(files, 'WidgetDocument.kt'), /^enum class \w+ { (.*) }$/gm);
  return [
    ...compareLists('WidgetDocument.swift', unions, swiftEnums),
    ...compareLists(
      'WidgetDocument.kt',
      unions.map(union => union.toUpperCase()),
      kotlinEnums,
    ),
  ];
}

export function checkStoreResponseKeys(files: ProjectFiles): string[] {
  const expectedKeys = Object.entries(STORE_SCHEMAS).flatMap(([typeName, schema]) =>
    Object.entries(schema.shape).map(
      ([key, field]) => `${typeName}.${key}${field.safeParse(undefined).success ? '?' : ''}`,
    ),
  );
  const swiftSource = getFile(files, 'StoreResponses.swift');
  const kotlinKeys = listKeys(
    getFile(files, 'StoreResponses.kt'),
    /fun encode(Store\w+)(.*?)(?:\n\n|$)/gs,
    /\.put\("(?<key>\w+)"/g,
  );
  return [
    ...compareLists(
      'StoreResponses.swift',
      [...expectedKeys, ...storePurchaseSchema.shape.status.options],
      [...listSwiftKeys(swiftSource), ...listSwiftCases(swiftSource)],
    ),
    // Google Play has a value for none of the optional keys.
    ...compareLists(
      'StoreResponses.kt',
      expectedKeys.filter(key => !key.endsWith('?')),
      kotlinKeys,
    ),
  ];
}
