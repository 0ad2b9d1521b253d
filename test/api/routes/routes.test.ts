// One test file, so that the suites share the seeded server and its worker thread.
import './accessSuites';
import './badInputSuites';
