import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import which from 'which';

import { CACHE_DIR } from './paths.js';

const cachedPath = (name, condaPackage) => path.join(CACHE_DIR, condaPackage, 'bin', name);

/** The path of a program that is on PATH or already in the cache, or null. */
export async function presentProgram(name, condaPackage) {
  const cached = cachedPath(name, condaPackage);
  return (await which(name, { nothrow: true })) ?? (existsSync(cached) ? cached : null);
}

/**
 * Finds a program on PATH, or installs its conda-forge package into the cache where micromamba is
 * present. Resolves to its path, or to null when neither works.
 */
export async function findProgram(name, condaPackage) {
  const present = await presentProgram(name, condaPackage);
  if (present) return present;

  const micromamba = await which('micromamba', { nothrow: true });
  if (!micromamba) return null;
  console.error(`Installing ${condaPackage} from conda-forge into ${CACHE_DIR}…`);
  const prefix = path.join(CACHE_DIR, condaPackage);
  const installed = cachedPath(name, condaPackage);
  // The link appears only once the install is whole, so one that was cut short is never used.
  const draft = `${prefix}-${process.pid}-${Date.now()}`;
  const args = ['create', '-y', '-q', '-p', draft, '-c', 'conda-forge', condaPackage];
  try {
    await mkdir(CACHE_DIR, { recursive: true });
    await promisify(execFile)(micromamba, args);
    await symlink(draft, prefix);
  } catch (error) {
    await rm(draft, { recursive: true, force: true });
    if (!existsSync(installed)) console.error(error.message);
  }
  return existsSync(installed) ? installed : null;
}
