import type { Scan } from './scan-list';

/** What the agent has to know beyond a scan's answer. */
export function remarksOn({ id, problem, answer }: Scan, isStranger?: boolean): string[] {
  const verb = problem?.move === 'hold' ? 'held' : 'rejected';
  const booked = answer.outcome === 'refused' && answer.tube?.booking ? answer.tube.code : id;
  return [
    isStranger && 'Not on this box’s list',
    booked !== id && `You scanned ${id}, but this patient’s label is now ${booked}`,
    'code' in answer && answer.code !== id && `Label the tube with its new code, ${answer.code}`,
    problem && `To be ${verb} once received: ${problem.reason}`,
  ].filter(remark => typeof remark === 'string');
}
