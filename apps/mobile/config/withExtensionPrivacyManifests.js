const { withXcodeProject } = require('expo/config-plugins');

const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

function addResource(project, targetId, fileRef) {
  const { PBXBuildFile, PBXNativeTarget, PBXResourcesBuildPhase } = project.hash.project.objects;
  const phase =
    PBXNativeTarget[targetId].buildPhases
      .map(({ value }) => PBXResourcesBuildPhase[value])
      .find(Boolean) ??
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId).buildPhase;
  if (phase.files.some(({ value }) => PBXBuildFile[value].fileRef === fileRef)) return;
  const buildFileId = project.generateUuid();
  PBXBuildFile[buildFileId] = { isa: 'PBXBuildFile', fileRef };
  phase.files.push({ value: buildFileId, comment: `${MANIFEST_NAME} in Resources` });
}

/**
 * Bundles the app's privacy manifest with the share and widget extensions, which read the app group's
 * defaults. Mods run in reverse order, so this plugin must precede those that add the extensions.
 */
module.exports = function withExtensionPrivacyManifests(config) {
  return withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults;
    const [fileRef] = Object.entries(project.pbxFileReferenceSection()).find(([, file]) =>
      file.path?.includes(MANIFEST_NAME),
    );
    for (const [targetId, target] of Object.entries(project.pbxNativeTargetSection()))
      if (target.productType?.includes('app-extension')) addResource(project, targetId, fileRef);
    return projectConfig;
  });
};
