import { buildServer } from './buildServer';
import { registerShutdown, runEntryPoint } from './runEntryPoint';
import { createServices } from './services';
import { startServer } from './startServer';

await runEntryPoint(async () => {
  const services = await createServices(process.env);
  registerShutdown(await startServer(await buildServer(services)));
});
