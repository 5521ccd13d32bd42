const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');
const { writeFileSync } = require('node:fs');

const GROUP_NAME = 'rules';
const GROUP_PATH = '../targets/rules/Sources';

function addGroupToEveryTarget(project) {
  const { objects } = project.hash.project;
  const { mainGroup, targets } = project.getFirstProject().firstProject;
  const reference = { value: project.generateUuid(), comment: GROUP_NAME };

  objects.PBXFileSystemSynchronizedRootGroup[reference.value] = {
    isa: 'PBXFileSystemSynchronizedRootGroup',
    name: GROUP_NAME,
    path: GROUP_PATH,
    sourceTree: 'SOURCE_ROOT',
  };
  objects.PBXGroup[mainGroup].children.push(reference);
  for (const { value } of targets) {
    const target = objects.PBXNativeTarget[value];
    target.fileSystemSynchronizedGroups = [
      ...(target.fileSystemSynchronizedGroups ?? []),
      reference,
    ];
  }
}

/**
 * Compiles the SDK-free Swift into every target, and gives each the build setting `APP_GROUP_ID`.
 *
 * apple-targets' own `targets/_shared` is unsuitable: it adds the directory to a target and also
 * lists each file as a membership exception, which Xcode reads as an exclusion.
 */
module.exports = function withSharedSwift(config, { appGroupId }) {
  // A finalized mod runs after apple-targets has created its targets.
  return withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const project = IOSConfig.XcodeUtils.getPbxproj(modConfig.modRequest.projectRoot);
      addGroupToEveryTarget(project);
      project.addBuildProperty('APP_GROUP_ID', `"${appGroupId}"`);
      writeFileSync(project.filepath, project.writeSync());
      return modConfig;
    },
  ]);
};
