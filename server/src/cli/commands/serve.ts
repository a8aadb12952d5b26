import { Command } from "commander";
import { httpRoomController } from "../../adapters/httpRoomController";
import { ippPrinter } from "../../adapters/ippPrinter";
import { systemClock } from "../../config/clock";
import { isDemoFolder } from "../../demo/folder";
import { openStore, type StoreLocation } from "../../models/openStore";
import {
  hostOption,
  logLevelOption,
  originOption,
  portOption,
  proxyOption,
  urlOption,
  withLocation,
} from "../options";
import { runServer, type ListenOptions } from "../runServer";

type Options = StoreLocation & ListenOptions & { roomControllerUrl?: string; printerUrl?: string };

export const serveCommand = withLocation(new Command("serve"))
  .description("serve a real library, with the app's web build")
  .addOption(portOption("--port", "the HTTP port").default(8080))
  .addOption(hostOption("--host", "the address to listen on"))
  .addOption(proxyOption())
  .addOption(originOption())
  .addOption(portOption("--sip2-port", "answer drop points over SIP2 on this port"))
  .addOption(hostOption("--sip2-host", "the address for SIP2, which is not encrypted"))
  .addOption(urlOption("--room-controller-url", "where room commands go", ["https", "http"]))
  .addOption(urlOption("--printer-url", "the IPP printer", ["ipp", "ipps", "http", "https"]))
  .addOption(logLevelOption("info"))
  .action(async (options: Options) => {
    const { data, databaseUrl, roomControllerUrl, printerUrl } = options;
    if (data && !databaseUrl && isDemoFolder(data)) {
      throw new Error(`${data} holds a demo, whose passwords are public. Choose another folder.`);
    }
    const library = {
      store: await openStore(options),
      clock: systemClock,
      rooms: roomControllerUrl ? httpRoomController(roomControllerUrl) : undefined,
      printer: printerUrl ? ippPrinter(printerUrl) : undefined,
    };
    await runServer(library, options, { rateLimits: true });
  });
