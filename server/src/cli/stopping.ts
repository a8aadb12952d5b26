const { npm_package_name: npmPackage, npm_lifecycle_event: npmScript = "" } = process.env;
const startedByNpm = npmPackage === "library-patron" && ["start", "cli"].includes(npmScript);
const parent = process.ppid;

/** Resolves with the reason once the server should stop. */
export const untilToldToStop = () =>
  new Promise<string>((resolve) => {
    // Not `once`: under npm one Ctrl-C can arrive twice, and the second would cut the stop short.
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, resolve);
    // npm passes a signal to its shell, which on Debian dies and leaves the server running.
    if (startedByNpm) setInterval(() => process.ppid !== parent && resolve("npm ended"), 250);
  });
