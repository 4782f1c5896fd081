import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { ROOT_DIRECTORY } from "./paths";

/** Runs `command` with inherited output and returns its exit code. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<number> {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: "inherit", ...options });
  const [exitCode] = (await once(child, "exit")) as [number | null];
  return exitCode ?? 1;
}

/** Like `runCommand`, but throws on a nonzero exit code. */
export async function runCommandOrThrow(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const exitCode = await runCommand(command, args, options);
  if (exitCode !== 0) throw new Error(`${command} ${args.join(" ")} exited with code ${exitCode}`);
}

/** Runs a script's `main` and exits with its result, or with code 1 after printing its error. */
export function runMain(main: () => Promise<number>): void {
  main().then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error);
      process.exit(1);
    },
  );
}
