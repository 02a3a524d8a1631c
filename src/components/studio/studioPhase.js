import { isRefunded, isUnfinished } from '../../utils/creations';

/** @returns {'editing' | 'running' | 'blocked' | 'failed' | 'done'} */
export function getStudioPhase(creations) {
  if (creations.length === 0) {
    return 'editing';
  }
  if (creations.some(isUnfinished)) {
    return 'running';
  }
  if (creations.every(({ status }) => status === 'blocked')) {
    return 'blocked';
  }
  return creations.every(isRefunded) ? 'failed' : 'done';
}
