import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from './list-files';

interface Reference {
  value: string;
}

/** The fields of a project.pbxproj object that the tests read. Each kind of object has a few. */
interface XcodeObject {
  isa: string;
  name: string;
  path: string;
  sourceTree: string;
  productReference: string;
  fileRef: string;
  buildConfigurationList: string;
  buildSettings: Record<string, string | number>;
  buildConfigurations?: Reference[];
  buildPhases?: Reference[];
  files?: Reference[];
  fileSystemSynchronizedGroups?: Reference[];
  exceptions?: Reference[];
  target: string;
  membershipExceptions: string[];
}

interface ParsedProject {
  hash: { project: { objects: Record<string, Record<string, XcodeObject>> } };
}

function removeQuotes(value: string | number) {
  return String(value).replaceAll('"', '');
}

/** Describes each target of the Xcode project that `expo prebuild` wrote in `projectDirectory`. */
export function readXcodeTargets(projectDirectory: string) {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory) as ParsedProject;
  const sections = Object.values(project.hash.project.objects);
  const objects = new Map(sections.flatMap((section) => Object.entries(section)));

  const getObject = (id: string) => objects.get(id)!;
  const getObjects = (references: Reference[] = []) =>
    references.map(({ value }) => getObject(value));
  const listObjects = (isa: string) => [...objects.values()].filter((object) => object.isa === isa);

  function readPlist(file = '') {
    const xml = readFileSync(path.join(iosDirectory, file), 'utf8');
    return plist.parse(xml) as Record<string, unknown>;
  }

  function getReleaseSettings(target: XcodeObject) {
    const configurations = getObjects(getObject(target.buildConfigurationList).buildConfigurations);
    const settings = configurations.find(({ name }) => name === 'Release')!.buildSettings;
    return Object.fromEntries(
      Object.entries(settings).map(([name, value]) => [name, removeQuotes(value)]),
    );
  }

  function listEmbeddedTargetNames(target: XcodeObject) {
    const productIds = getObjects(target.buildPhases)
      .filter(({ isa }) => isa === 'PBXCopyFilesBuildPhase')
      .flatMap(({ files }) => getObjects(files).map(({ fileRef }) => fileRef));
    return listObjects('PBXNativeTarget')
      .filter(({ productReference }) => productIds.includes(productReference))
      .map(({ name }) => removeQuotes(name));
  }

  function listResourcePaths(target: XcodeObject) {
    return getObjects(target.buildPhases)
      .filter(({ isa }) => isa === 'PBXResourcesBuildPhase')
      .flatMap(({ files }) => getObjects(files))
      .map(({ fileRef }) => removeQuotes(getObject(fileRef).path));
  }

  /** An exception removes a file from a target that has the group, and adds it to any other. */
  function listMemberFiles(target: XcodeObject, group: XcodeObject) {
    const parent = removeQuotes(group.sourceTree) === 'SOURCE_ROOT' ? 'ios' : 'targets';
    const groupDirectory = path.join(projectDirectory, parent, removeQuotes(group.path));
    const hasGroup = getObjects(target.fileSystemSynchronizedGroups).includes(group);
    const exceptions = getObjects(group.exceptions)
      .filter((exceptionSet) => getObject(exceptionSet.target) === target)
      .flatMap(({ membershipExceptions }) => membershipExceptions.map(removeQuotes));
    return listFiles(groupDirectory, '.swift')
      .filter((file) => hasGroup !== exceptions.includes(path.relative(groupDirectory, file)))
      .map((file) => path.relative(projectDirectory, file));
  }

  return listObjects('PBXNativeTarget').map((target) => {
    const buildSettings = getReleaseSettings(target);
    return {
      name: removeQuotes(target.name),
      buildSettings,
      infoPlist: readPlist(buildSettings.INFOPLIST_FILE),
      entitlements: readPlist(buildSettings.CODE_SIGN_ENTITLEMENTS),
      embeddedTargetNames: listEmbeddedTargetNames(target),
      resourcePaths: listResourcePaths(target),
      swiftFiles: listObjects('PBXFileSystemSynchronizedRootGroup').flatMap((group) =>
        listMemberFiles(target, group),
      ),
    };
  });
}

export function readXcodeTarget(projectDirectory: string, targetName: string) {
  const target = readXcodeTargets(projectDirectory).find(({ name }) => name === targetName);
  if (!target) throw new Error(`the Xcode project has no target named ${targetName}`);
  return target;
}
