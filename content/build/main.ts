import { runScript } from '../../scripts/project';
import { buildContent } from './buildContent';

runScript(() => buildContent(process.argv.slice(2)));
