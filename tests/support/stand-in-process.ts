import { spawn } from "node:child_process";
import path from "node:path";

const ROOT = path.join(__dirname, "../..");

export interface Run {
  /** The exit code, and all that the process printed. */
  ended: Promise<{ code: number | null; output: string }>;
  /** The first match in the output. It rejects if the process ends without one. */
  printed(pattern: RegExp): Promise<string>;
  kill(signal: NodeJS.Signals): void;
}

/** Runs the backend's command line in a process of its own, with only these settings. */
export function runCli(
  parameters: string[],
  env: Record<string, string> = {},
): Run {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "server/cli.ts", ...parameters],
    {
      cwd: ROOT,
      env: { PATH: process.env.PATH, NODE_ENV: "test", ...env },
    },
  );
  const streams = [child.stdout, child.stderr];
  let output = "";
  for (const stream of streams) stream.on("data", (text) => (output += text));
  const ended: Run["ended"] = new Promise((resolve) =>
    child.on("close", (code) => resolve({ code, output })),
  );
  return {
    ended,
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const look = (): void => {
          const [found] = pattern.exec(output) ?? [];
          if (found) resolve(found);
        };
        for (const stream of streams) stream.on("data", look);
        look();
        void ended.then(() => reject(new Error(`It ended with: ${output}`)));
      }),
    kill: (signal) => void child.kill(signal),
  };
}
