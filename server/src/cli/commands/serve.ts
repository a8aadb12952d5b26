import { Command } from "commander";
import { systemClock } from "../../config/clock";
import { isDemoFolder } from "../../demo/folder";
import { openStore, type StoreLocation } from "../../models/openStore";
import { hostOption, logLevelOption, originOption, portOption, withLocation } from "../options";
import { runServer, type ListenOptions } from "../runServer";

type Options = StoreLocation & ListenOptions & { roomControllerUrl?: string; printerUrl?: string };

export const serveCommand = withLocation(new Command("serve"))
  .description("serve a real library, with the app's web build")
  .addOption(portOption("--port", "the HTTP port").default(8080))
  .addOption(hostOption("--host", "the address to listen on"))
  .option(
    "--trust-proxy <addresses>",
    "proxies whose X-Forwarded-For is believed: addresses or ranges, separated by commas",
  )
  .addOption(originOption())
  .addOption(logLevelOption("info"))
  .action(async (options: Options) => {
    const { data, databaseUrl } = options;
    if (data && !databaseUrl && isDemoFolder(data)) {
      throw new Error(`${data} holds a demo, whose passwords are public. Choose another folder.`);
    }
    const library = {
      store: await openStore(options),
      clock: systemClock,
    };
    await runServer(library, options, { rateLimits: true });
  });
