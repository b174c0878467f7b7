export * from './actions';
export {
  killApp,
  launchApp,
  readStoredRecords,
  reinstallApp,
  relaunchApp,
  relaunchInBackground,
  runOnSecondPhone,
  startApp,
  writeOnServer,
} from './app';
export { flow } from './flow';
export { listRequests, stubRoute } from './network';
export { describeScreen, expectAbsent, expectVisible, getElement, getInput, isVisible } from './queries';
export { countRenders } from './render-counts';
export { advanceTime, perform } from './time';
