import { FAULT_TEXT, type Failure } from '../../domain/fault';

export const outcomeReport = (done: string[], failed: Failure[]) => ({
  done,
  failed: failed.map(({ path, fault }) => ({ path, reason: FAULT_TEXT[fault] })),
});
