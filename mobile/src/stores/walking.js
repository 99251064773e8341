import { create } from 'zustand';

import { createRouter } from '../../../core/router';
import { getRoute } from '../api/directions';
import { parkJson } from '../device/parkBundle';
import { readSaved, save } from '../device/storage';
import { useConnection } from './connection';

const STEP_FREE_KEY = 'step-free';

/** `stepFree` is null until the saved choice has been read. */
export const useWalking = create(() => ({ stepFree: null }));

export async function restoreStepFree() {
  const saved = await readSaved(STEP_FREE_KEY).catch(() => false);
  useWalking.setState(({ stepFree }) => ({ stepFree: stepFree ?? saved === true }));
}

export function chooseStepFree(stepFree) {
  useWalking.setState({ stepFree });
  return save(STEP_FREE_KEY, stepFree);
}

let router = null;

/** The server's router, on the paths that came with the app. Null when they cannot be read. */
export function bundledRouter() {
  router ??= parkJson('map/graph.json')
    .then(createRouter)
    .catch(() => (router = null));
  return router;
}

async function findWalkOnPhone(from, to, stepFree) {
  const paths = await bundledRouter();
  const walk = paths?.route(from, to, { stepFree });
  const stepsOnly = Boolean(!walk && stepFree && paths?.route(from, to));
  return { walk, stepsOnly, unreachable: true };
}

/** `{walk?, stepsOnly?, unreachable?}`: the server's answer, or the phone's when it gives none. */
export async function findWalk(from, to, stepFree) {
  if (useConnection.getState().offline) return findWalkOnPhone(from, to, stepFree);
  try {
    return { walk: await getRoute(from, to, stepFree) };
  } catch (error) {
    if (error.code === 'noRoute') return { stepsOnly: error.details.stepsOnly };
    return findWalkOnPhone(from, to, stepFree);
  }
}
