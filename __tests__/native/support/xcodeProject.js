import path from 'path';
import xcode from 'xcode';
import { resolvePath } from './projectFiles';

const { objects: objectsByType, rootObject } = xcode
  .project(resolvePath('ios/AppealBinder.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;
const objectsById = Object.assign({}, ...Object.values(objectsByType));
const project = objectsById[rootObject];

function stripQuotes(value) {
  return String(value).replace(/^"|"$/g, '');
}

function resolveReferences(references) {
  return references.map(reference => objectsById[reference.value]);
}

/** Returns [id, path] for each file under the group or file with this id. */
function listFileEntries(id, parentDirectory) {
  const { children, sourceTree, path: ownPath = '' } = objectsById[id];
  const baseDirectory =
    sourceTree === '"<group>"' ? parentDirectory : `$(${sourceTree})`;
  const fullPath = path.posix.join(baseDirectory, stripQuotes(ownPath));
  return children
    ? children.flatMap(child => listFileEntries(child.value, fullPath))
    : [[id, fullPath]];
}

const filePathsById = new Map(listFileEntries(project.mainGroup, 'ios'));

function findTarget(targetName) {
  return resolveReferences(project.targets).find(
    target => target.name === targetName,
  );
}

function getOwnBuildSettings(owner, configurationName) {
  const { buildConfigurations } = objectsById[owner.buildConfigurationList];
  return resolveReferences(buildConfigurations).find(
    configuration => configuration.name === configurationName,
  ).buildSettings;
}

/** Omits SDK frameworks, build products and the files that CocoaPods generates. */
export function listReferencedFiles() {
  return [...filePathsById.values()].filter(
    filePath => !filePath.startsWith('$(') && !filePath.startsWith('ios/Pods/'),
  );
}

/** Returns the target's settings merged over the project's, as strings. */
export function getBuildSettings(targetName, configurationName) {
  const settings = {
    ...getOwnBuildSettings(project, configurationName),
    ...getOwnBuildSettings(findTarget(targetName), configurationName),
  };
  return Object.fromEntries(
    Object.entries(settings).map(([name, value]) => [name, stripQuotes(value)]),
  );
}

export function findBuildPhase(targetName, phaseType) {
  return resolveReferences(findTarget(targetName).buildPhases).find(
    phase => phase.isa === phaseType,
  );
}

export function listBuildPhaseFiles(targetName, phaseType) {
  return resolveReferences(findBuildPhase(targetName, phaseType).files)
    .map(buildFile => filePathsById.get(buildFile.fileRef))
    .sort();
}

export function listDependencyNames(targetName) {
  return resolveReferences(findTarget(targetName).dependencies).map(
    dependency => objectsById[dependency.target].name,
  );
}
