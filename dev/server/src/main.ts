import { createAiModel } from '@wellness/server/src/adapters/ai-model/create-ai-model.ts';
import { runEntryPoint } from '@wellness/server/src/config/run-entry-point.ts';
import { startBundler } from './bundlers.ts';
import { parseDevOptions } from './dev-options.ts';
import { checkPortsAreFree, checkPostgres } from './preflight-checks.ts';
import { startDevServer } from './start-dev-server.ts';
import { printBundlerAddresses, printServerAddresses } from './startup-report.ts';

/** The listeners stay registered, because Ctrl-C arrives twice: from the terminal and forwarded by npm. */
function waitForStopSignal(): Promise<'signal'> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve('signal'));
  });
}

await runEntryPoint(async () => {
  const { ports, lanAddress, databaseNamePrefix } = parseDevOptions(process.argv.slice(2));
  const aiModel = process.env.AI_MODEL_URL ? createAiModel(process.env) : undefined;
  await checkPostgres();
  await checkPortsAreFree(Object.values(ports));

  console.log('Preparing the databases and demo accounts.');
  const devServer = await startDevServer({ databaseNamePrefix, ports, lanAddress, aiModel, shouldSeed: true });
  printServerAddresses(devServer, process.env);

  const { apiUrlByRegion, inboxUrl } = devServer;
  const mobile = startBundler({ workspaceName: 'mobile', port: ports.mobile, lanAddress, apiUrlByRegion });
  const preview = startBundler({ workspaceName: 'preview', port: ports.preview, lanAddress, apiUrlByRegion });
  const stopBundlers = () => Promise.all([mobile.stop(), preview.stop()]);
  // The bundlers are detached, so they would outlive a crash of this process.
  process.on('exit', () => void stopBundlers());
  void printBundlerAddresses(mobile, preview, inboxUrl);

  const stopReason = await Promise.race([waitForStopSignal(), mobile.exited, preview.exited]);
  if (stopReason !== 'signal') console.error('Metro stopped unexpectedly. Its output is above.');
  await Promise.all([stopBundlers(), devServer.stop()]);
  process.exit(stopReason === 'signal' ? 0 : 1);
});
