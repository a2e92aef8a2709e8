import path from 'node:path';
import {parse as parseProject} from '@bacons/xcode/json';
import {parse as parsePlist} from 'plist';
import {findCaptures, XCODE_PROJECT} from './project_files';

export const APP_TARGET = 'Kaishi';
export const WIDGET_TARGET = 'KaishiWidgets';

// The `dstSubfolderSpec` of the app bundle's PlugIns directory.
const PLUGINS_DESTINATION = 13;

export function readPlist(files, filePath) {
  return parsePlist(files.readText(filePath));
}

function readProject(files) {
  const {objects, rootObject} = parseProject(files.readText(XCODE_PROJECT));
  const getObjects = ids => ids.map(id => objects[id]);
  const root = objects[rootObject];
  const getTarget = name =>
    getObjects(root.targets).find(target => target.name === name);
  return {objects, root, getObjects, getTarget};
}

/**
 * Returns `{filePath, ids}` for each source file below a group. `ids` holds the
 * file's id and its ancestors', because a target builds a localized file
 * through its variant group.
 */
function listGroupFiles(project, id, directory = 'ios', ancestorIds = []) {
  const node = project.objects[id];
  const filePath = path.posix.join(directory, node.path ?? '');
  const ids = [...ancestorIds, id];
  if (node.sourceTree !== '<group>' || filePath === 'ios/Pods') {
    return [];
  }
  if (!node.children) {
    return [{filePath, ids}];
  }
  return node.children.flatMap(childId =>
    listGroupFiles(project, childId, filePath, ids),
  );
}

function listFileIds(project, buildPhases) {
  return buildPhases
    .flatMap(phase => project.getObjects(phase.files))
    .map(buildFile => buildFile.fileRef);
}

export function findDanglingIds(files) {
  const {objects} = readProject(files);
  const text = files.readAllText(/\.(pbxproj|xcscheme)$/);
  return findCaptures(text, /\b([0-9A-F]{24})\b/g).filter(id => !objects[id]);
}

export function findMissingFiles(files) {
  const project = readProject(files);
  return listGroupFiles(project, project.root.mainGroup)
    .map(({filePath}) => filePath)
    .filter(filePath => !files.hasPath(filePath));
}

/** A target builds the sources and resources of its directory and of Shared. */
export function findUnbuiltFiles(files, targetName) {
  const project = readProject(files);
  const {buildPhases} = project.getTarget(targetName);
  const builtIds = listFileIds(project, project.getObjects(buildPhases));
  const builtPaths = listGroupFiles(project, project.root.mainGroup)
    .filter(({ids}) => ids.some(id => builtIds.includes(id)))
    .map(({filePath}) => filePath);
  return files
    .findPaths(new RegExp(`^ios/(${targetName}|Shared)/`))
    .filter(filePath => !/\.(plist|entitlements)$/.test(filePath))
    .filter(filePath => !builtPaths.some(built => filePath.startsWith(built)));
}

export function isWidgetEmbedded(files) {
  const project = readProject(files);
  const app = project.getTarget(APP_TARGET);
  const widget = project.getTarget(WIDGET_TARGET);
  const embedPhases = project
    .getObjects(app.buildPhases)
    .filter(phase => phase.dstSubfolderSpec === PLUGINS_DESTINATION);
  return (
    listFileIds(project, embedPhases).includes(widget.productReference) &&
    project
      .getObjects(app.dependencies)
      .some(({target}) => project.objects[target] === widget)
  );
}

/** Returns a target's build settings and plists, with variables expanded. */
export function readTarget(files, targetName, configurationName = 'Release') {
  const {objects, root, getObjects, getTarget} = readProject(files);
  const getSettings = ({buildConfigurationList}) =>
    getObjects(objects[buildConfigurationList].buildConfigurations).find(
      ({name}) => name === configurationName,
    ).buildSettings;
  const settings = {
    ...getSettings(root),
    ...getSettings(getTarget(targetName)),
  };
  const expandVariables = text =>
    text.replace(/\$\((\w+)\)/g, (variable, name) =>
      name in settings ? expandVariables(String(settings[name])) : variable,
    );
  const readExpandedPlist = filePath =>
    parsePlist(expandVariables(files.readText(`ios/${filePath}`)));
  return {
    settings,
    info: readExpandedPlist(settings.INFOPLIST_FILE),
    entitlements: readExpandedPlist(settings.CODE_SIGN_ENTITLEMENTS),
  };
}
