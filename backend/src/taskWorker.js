// The entry of a worker thread when the server runs from source. Node 20 does not apply the main
// thread's TypeScript loader to workers. The build replaces this file with a bundle of the import.
import { register } from 'tsx/esm/api';

register();
const { default: executeTask } = await import('./services/tasks/executeTask.ts');
export default executeTask;
