import { execFileSync } from 'node:child_process';

/** Runs a program to completion. Each argument group holds an option and its values. */
export function runProgram(program: string, argumentGroups: (string | number)[][]): void {
  execFileSync(program, argumentGroups.flat().map(String), { stdio: 'inherit' });
}
