const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** Adds Swift `statements` at the end of `application(_:didFinishLaunchingWithOptions:)`, once for each `tag`. */
function withLaunchStatements(config, tag, statements) {
  return withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegate.modResults.contents,
      newSrc: statements,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag,
      comment: '//',
    }).contents;
    return appDelegate;
  });
}

module.exports = { withLaunchStatements };
