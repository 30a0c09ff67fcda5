import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own clean-up first waits a turn of the event loop, in which the app's timers would
// redraw it outside act().
afterEach(cleanupAsync);
