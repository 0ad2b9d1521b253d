// The web drawer has no gestures, so the web bundle omits gesture-handler and Reanimated.
export { Fragment as GestureRoot } from 'react';
