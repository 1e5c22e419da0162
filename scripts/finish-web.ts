import { addReleaseTags } from './web/add-release-tags';
import { copyRoutes } from './web/copy-routes';
import { writeWorker } from './web/write-worker';

// Turns Expo's export into an app that opens offline and can be served as plain files.

const [build = 'dist/web'] = process.argv.slice(2);

addReleaseTags(build);
copyRoutes(build);
void writeWorker(build);
