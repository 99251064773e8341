// Jest cannot load the server's modules, so it runs here until its parent lets go.
import { startTestServer } from '../../../server/test/support/servers.js';

const server = await startTestServer(JSON.parse(process.argv[2]));
process.send({ url: server.url, operatorKey: server.env.OPERATOR_KEY });
process.once('disconnect', () => server.stop().then(() => process.exit(0)));
