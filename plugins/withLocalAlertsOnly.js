const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

function silenceFirebase(project) {
  const application = getMainApplicationOrThrow(ensureToolsAvailable(project.modResults));
  addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
  const name = 'com.google.firebase.provider.FirebaseInitProvider';
  application.provider = [
    ...(application.provider ?? []).filter((provider) => provider.$['android:name'] !== name),
    { $: { 'android:name': name, 'tools:node': 'remove' } },
  ];
  return project;
}

function dropPushEntitlement(project) {
  delete project.modResults['aps-environment'];
  return project;
}

function keepOnlyLocationMode(project) {
  project.modResults.UIBackgroundModes = ['location'];
  return project;
}

/**
 * Undoes what expo-notifications and expo-task-manager add for push and background fetch, which the
 * app does not use. List it first: the first plugin's changes are made last.
 */
module.exports = (config) =>
  withAndroidManifest(
    withEntitlementsPlist(withInfoPlist(config, keepOnlyLocationMode), dropPushEntitlement),
    silenceFirebase,
  );
