const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/**
 * Makes an iOS release build write a source map, as an Android one does. Without one, Hermes keeps
 * its debug information in the bytecode.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults;
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
      buildConfiguration: 'Release',
    });
    buildSettings.SOURCEMAP_FILE = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    return projectConfig;
  });
};
