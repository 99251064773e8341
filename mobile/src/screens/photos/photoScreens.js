export { default as MediaScreen } from './MediaScreen';
export { default as MediaViewerScreen } from './MediaViewerScreen';
export { default as PhotoSetupScreen } from './PhotoSetupScreen';
