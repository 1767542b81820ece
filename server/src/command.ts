import type { WriteDependencies } from './records/siteWrite.js';

/** A subcommand of the operator's CLI. */
export interface Command {
  /** The name and arguments in Commander's syntax, such as `create-site <name>`. */
  usage: string;
  description: string;
  /** Returns the text to print. A `StartupError` prints its message and exits with status 1. */
  run(dependencies: WriteDependencies, ...args: string[]): Promise<string>;
}
