// Builds the web app into dist/web, where `serve` and the package take it from.
import dotenv from 'dotenv';

import { buildWebIfStale } from './buildWeb.js';

dotenv.config({ quiet: true });
await buildWebIfStale();
