import { buildServer } from './buildServer';
import { registerShutdown, runEntryPoint } from './runEntryPoint';
import { createServices } from './services';

await runEntryPoint(async () => {
  const services = await createServices(process.env);
  const server = await buildServer(services);
  await server.listen({ host: services.settings.HOST, port: services.settings.PORT });
  registerShutdown(() => server.close());
});
