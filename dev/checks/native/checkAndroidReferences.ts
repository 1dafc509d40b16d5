import { findCaptures } from './comparison';
import { getFile, listPaths, type ProjectFiles } from './projectFiles';

/** AppCompat defines these. */
const LIBRARY_RESOURCE = /\/abc_/;
/** A launcher fails to inflate a widget that has any other view. */
const REMOTE_VIEW_CLASSES = ['FrameLayout', 'LinearLayout', 'RelativeLayout', 'TextView', 'ImageView'];

/** Returns each resource that exists in every configuration, as "type/name". */
function listResources(files: ProjectFiles): Set<string> {
  const resources = new Set<string>();
  for (const [path, source] of files) {
    const [, type, qualifiers, name] = /^android\/.*\/res\/([a-z]+)([^/]*)\/(\w+)\./.exec(path) ?? [];
    if (type === undefined || /-(night|v\d+)/.test(qualifiers ?? '')) {
      continue;
    }
    if (type === 'values') {
      for (const [, valueType, valueName] of source.matchAll(/<(color|dimen|string|style) name="(\w+)"/g)) {
        resources.add(`${valueType}/${valueName}`);
      }
    } else {
      resources.add(`${type}/${name}`);
      findCaptures(source, /"@\+(id\/\w+)"/g).forEach(id => resources.add(id));
    }
  }
  return resources;
}

function checkResourceReferences(files: ProjectFiles): string[] {
  const resources = listResources(files);
  return listPaths(files, /^android\/.*\.(kt|xml)$/).flatMap(path => {
    const source = getFile(files, path);
    const references = path.endsWith('.kt')
      ? findCaptures(source, /(?<![.\w])R\.(\w+\.\w+)/g).map(reference => reference.replace('.', '/'))
      : findCaptures(source, /[">]@([a-z]+\/\w+)/g);
    return references
      .filter(reference => !resources.has(reference) && !LIBRARY_RESOURCE.test(reference))
      .map(reference => `${path} refers to missing resource ${reference}`);
  });
}

function checkClassReferences(files: ProjectFiles): string[] {
  const classNames = listPaths(files, /\.kt$/).flatMap(path => {
    const source = getFile(files, path);
    const [packageName] = findCaptures(source, /^package (.+)$/gm);
    return findCaptures(source, /^class (\w+)/gm).map(className => `${packageName}.${className}`);
  });
  return listPaths(files, /^android\/.*\.xml$/).flatMap(path =>
    findCaptures(getFile(files, path), /android:(?:name|configure)="(?:app\.rowlight)?(\.[\w.]+)"/g)
      .map(relativeName => `app.rowlight${relativeName}`)
      .filter(className => !classNames.includes(className))
      .map(className => `${path} refers to missing class ${className}`),
  );
}

function checkWidgetLayouts(files: ProjectFiles): string[] {
  const layoutNames = findCaptures(getFile(files, 'WidgetRenderer.kt'), /R\.layout\.(\w+)/g);
  return listPaths(files, new RegExp(`/layout/(${layoutNames.join('|')})\\.xml$`)).flatMap(path =>
    findCaptures(getFile(files, path), /<([\w.]+)/g)
      .filter(viewClass => !REMOTE_VIEW_CLASSES.includes(viewClass))
      .map(viewClass => `${path} uses ${viewClass}, which RemoteViews does not support`),
  );
}

export function checkAndroidReferences(files: ProjectFiles): string[] {
  return [...checkResourceReferences(files), ...checkClassReferences(files), ...checkWidgetLayouts(files)];
}
