const { withLaunchStatements } = require('./launch-statements.cjs');

/**
 * - `applicationState` is `.background` here in every launch of a scene-based app, so the call is deferred instead. It
 *   does nothing once a scene has started the host, and a scene that connects later reuses the host.
 * - `RCTDevMenuConfiguration.default()` is nil in a release build, where unwrapping it would crash.
 * - In a debug build, expo-dev-client starts the host.
 */
const START_REACT_HOST = `#if !DEBUG
    DispatchQueue.main.async {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration()
      )
    }
#endif`;

/** Expo starts JavaScript when a scene connects, and none does when iOS launches the app for a background task. */
module.exports = (config) => withLaunchStatements(config, 'background-launch', START_REACT_HOST);
